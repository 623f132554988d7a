const MODULUS = 1_000_003;

/** Returns a stable non-negative integer, for choosing a colour or an illustration. */
export const hashText = (text) =>
  [...String(text)].reduce(
    (hash, character) => (hash * 31 + character.codePointAt(0)) % MODULUS,
    0,
  );
