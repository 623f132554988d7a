import i18n from "@i18n";

/** Translates the `code` and `params` of an `ApiError` into text for the user. */
export const getErrorMessage = (error) =>
  i18n.t([`errors.${error.code}`, "errors.unknown"], error.params);
