export const createBrowserPhotos = (device) => ({ device });
