const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");

/** Returns the files that match the git `pathspecs`, without git-ignored ones such as Pods. */
const listFiles = (...pathspecs) =>
  execFileSync(
    "git",
    ["ls-files", "--cached", "--others", "--exclude-standard", ...pathspecs],
    { encoding: "utf8" },
  )
    .split("\n")
    .filter((file) => fs.existsSync(file));

const readText = (file) => fs.readFileSync(file, "utf8");

/** Returns the distinct first groups of `pattern` in `files`, sorted. There must be at least one. */
const findMatches = (files, pattern) => {
  const values = files.flatMap((file) =>
    [...readText(file).matchAll(pattern)].map((match) => match[1]),
  );
  assert.ok(values.length > 0, `${pattern} matches nothing in ${files}`);
  return [...new Set(values)].sort();
};

const assertSubset = (values, allowedValues, description) => {
  const extraValues = values.filter((value) => !allowedValues.includes(value));
  assert.ok(
    extraValues.length === 0,
    `${description}: ${extraValues.join(", ")}`,
  );
};

const assertSameValues = (actualValues, expectedValues, description) => {
  assertSubset(actualValues, expectedValues, `Unexpected ${description}`);
  assertSubset(expectedValues, actualValues, `Missing ${description}`);
};

module.exports = {
  assertSameValues,
  assertSubset,
  findMatches,
  listFiles,
  readText,
};
