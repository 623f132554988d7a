const ORIGIN_PATTERN = /^https?:\/\/[^/?#]+/i;

const getOrigin = (url) => url.match(ORIGIN_PATTERN)?.[0].toLowerCase();

/** Returns the token of a WebView message, or null unless it came from the card page's origin. */
export const readCardToken = ({ url = "", data }, cardPageUrl) => {
  if (getOrigin(url) !== getOrigin(cardPageUrl)) {
    return null;
  }
  try {
    const { token } = JSON.parse(data);
    return typeof token === "string" ? token : null;
  } catch {
    return null;
  }
};
