const getLocaleOptions = () => new Intl.DateTimeFormat().resolvedOptions();

export const getDeviceTimeZone = () => getLocaleOptions().timeZone;

/** Returns "GB" for the locale "en-GB", and `undefined` for a locale without a region. */
export const getDeviceCountryCode = () =>
  getLocaleOptions().locale.match(/-([A-Z]{2})\b/)?.[1];
