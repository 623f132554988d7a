import { Dirs, FileSystem } from "react-native-file-access";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";

// iOS converts HEIC, which the server cannot decode, only when it resizes or compresses.
const PICKER_OPTIONS = {
  mediaType: "photo",
  maxWidth: 2400,
  maxHeight: 2400,
  quality: 0.8,
  assetRepresentationMode: "compatible",
};
const ERROR_CODES_BY_PICKER_CODE = {
  camera_unavailable: "camera_unavailable",
  permission: "photo_permission_denied",
  others: "photo_unavailable",
};

const createPhotoError = (code) =>
  Object.assign(new Error(`Photo operation failed with code=${code}`), {
    code,
  });

const readPickerResponse = ({ didCancel, errorCode, assets }) => {
  if (errorCode) {
    throw createPhotoError(ERROR_CODES_BY_PICKER_CODE[errorCode]);
  }
  return didCancel ? null : { uri: assets[0].uri };
};

// The path is derived on each use, because iOS moves the app's directories on an update.
const getStoredPath = (photoId) => `${Dirs.DocumentDir}/photo-${photoId}.jpg`;

export const photos = {
  /** Resolves to `{ uri }`, or to null if the user cancels. So does `pickPhoto`. */
  takePhoto: async () => readPickerResponse(await launchCamera(PICKER_OPTIONS)),
  pickPhoto: async () =>
    readPickerResponse(await launchImageLibrary(PICKER_OPTIONS)),

  /** Copies `photo` out of the picker's cache directory, which the system can empty. */
  storePhoto: async (photoId, photo) => {
    try {
      await FileSystem.cp(photo.uri, getStoredPath(photoId));
    } catch {
      throw createPhotoError("photo_unavailable");
    }
  },

  /** Resolves to the `FormData` value of a stored photo. */
  getUploadPart: async (photoId) => {
    const path = getStoredPath(photoId);
    // Uploading a missing file fails as a network error, which the queue would retry forever.
    if (!(await FileSystem.exists(path))) {
      throw createPhotoError("photo_unavailable");
    }
    return { uri: `file://${path}`, name: "photo.jpg", type: "image/jpeg" };
  },

  deletePhoto: async (photoId) => {
    const path = getStoredPath(photoId);
    if (await FileSystem.exists(path)) {
      await FileSystem.unlink(path);
    }
  },
};
