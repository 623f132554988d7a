export const photosControls = [];

export const createFakePhotos = (device) => ({ device });
