import { searchOptions } from "@utils/searchOptions";

const OPTIONS = [
  { value: "AU", title: "Australia", subtitle: "+61" },
  { value: "CI", title: "Côte d’Ivoire", subtitle: "+225" },
  { value: "UA", title: "Ukraine", subtitle: "+380" },
  { value: "GB", title: "United Kingdom", subtitle: "+44", aliases: ["uk"] },
  { value: "US", title: "United States", subtitle: "+1" },
];

test.each([
  ["U.K.", "GB"],
  ["us", "US"],
  ["+1", "US"],
  ["cote d'iv", "CI"],
])("the first match of %s is %s", (query, expectedValue) => {
  expect(searchOptions(OPTIONS, query)[0].value).toBe(expectedValue);
});

test("without a query, the selected option is first", () => {
  expect(searchOptions(OPTIONS, "", "GB")[0].value).toBe("GB");
});
