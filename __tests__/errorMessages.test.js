import fs from "node:fs";
import path from "node:path";
import i18n from "@i18n";

const SERVER_DIRECTORY = path.resolve("server/roamlark");
const ERROR_CODE_PATTERN = /^ +code = "(\w+)"$/gm;
const CODES_WITHOUT_MESSAGE = [
  // Only an operator's command, a webhook or the log receives these.
  "ai_provider_failed",
  "invalid_place_file",
  "invalid_signature",
  // These close a room's socket, and the room screen explains the close code.
  "connection_replaced",
  "seat_removed",
];

const listServerErrorCodes = () =>
  fs
    .readdirSync(SERVER_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith(".py"))
    .map((fileName) =>
      fs.readFileSync(path.join(SERVER_DIRECTORY, fileName), "utf8"),
    )
    .flatMap((source) => [...source.matchAll(ERROR_CODE_PATTERN)])
    .map((match) => match[1]);

test("every server error that reaches a user has a message", () => {
  const untranslatedCodes = listServerErrorCodes().filter(
    (code) => !i18n.exists(`errors.${code}`, { count: 1 }),
  );

  expect(new Set(untranslatedCodes)).toEqual(new Set(CODES_WITHOUT_MESSAGE));
});
