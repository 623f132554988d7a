// Arabic-Indic, Persian and full-width digits. Each range starts at a multiple of 16.
const LOCAL_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

/** Returns the digits of an edited code field. A whole pasted code replaces `previousCode`. */
export const readCodeDigits = (text, previousCode, codeLength) => {
  const digits = text
    .replace(LOCAL_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) % 16)
    .replace(/\D/g, "");
  const addedDigits = digits.startsWith(previousCode)
    ? digits.slice(previousCode.length)
    : "";
  return (addedDigits.length >= codeLength ? addedDigits : digits).slice(
    0,
    codeLength,
  );
};
