const normalizeText = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f.+'’]/g, "")
    .toLowerCase()
    .trim();

const MATCHERS_BY_RANK = [
  (name, text) => name === text,
  (name, text) => name.startsWith(text),
  (name, text) => name.includes(text),
];

const listNames = ({ value, title, subtitle = "", aliases = [] }) =>
  [value, title, subtitle, ...aliases].map(normalizeText);

/** Returns the options that match `query`, best first. Among equals, `selectedValue` is first. */
export const searchOptions = (options, query, selectedValue) => {
  const text = normalizeText(query);
  const candidates = [
    ...options.filter(({ value }) => value === selectedValue),
    ...options.filter(({ value }) => value !== selectedValue),
  ];
  if (!text) {
    return candidates;
  }
  const nameLists = candidates.map(listNames);
  const matches = MATCHERS_BY_RANK.flatMap((isMatch) =>
    candidates.filter((_, index) =>
      nameLists[index].some((name) => isMatch(name, text)),
    ),
  );
  return [...new Set(matches)];
};
