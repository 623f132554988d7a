const cameraControl = {
  name: "camera",
  label: "Camera",
  options: ["receipt", "blank", "cancel", "denied", "unavailable"],
};

export const photosControls = [cameraControl];

const ERROR_CODES_BY_MODE = {
  denied: "photo_permission_denied",
  unavailable: "camera_unavailable",
};

/** Applies the camera control. `createUri(mode)` supplies the picture when there is one. */
export const takeFakePhoto = async (device, createUri) => {
  const mode = device.getControl(cameraControl);
  if (mode in ERROR_CODES_BY_MODE) {
    throw Object.assign(new Error(`Control camera is set to ${mode}`), {
      code: ERROR_CODES_BY_MODE[mode],
    });
  }
  return mode === "cancel" ? null : { uri: createUri(mode) };
};

export const createFakePhotos = (device) => ({
  takePhoto: () => takeFakePhoto(device, (mode) => `file:///${mode}.jpg`),
  pickPhoto: async () => ({ uri: "file:///library.jpg" }),
  storePhoto: async (photoId) => device.recordEvent("storePhoto", photoId),
  getUploadPart: async (photoId) => photoId,
  deletePhoto: async (photoId) => device.recordEvent("deletePhoto", photoId),
});
