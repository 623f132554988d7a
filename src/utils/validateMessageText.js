import inputLimits from "@generated/inputLimits.json";

const { maxLength } = inputLimits.MessageCreate.text;

/** Returns the error that the server would give for the length of `text`, or null. */
export const validateMessageText = (text) =>
  // The server counts code points, not UTF-16 units.
  [...text.trim()].length > maxLength
    ? { code: "message_too_long", params: { maxLength } }
    : null;
