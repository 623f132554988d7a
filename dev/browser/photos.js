import { takeFakePhoto } from "../fakes/photos";
import { drawSampleReceipt } from "./drawSampleReceipt";

const openPhotoCache = () => caches.open("roamlark.dev.photos");

const chooseImageFile = () =>
  new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = "image/*";
    input.onchange = () =>
      resolve({ uri: URL.createObjectURL(input.files[0]) });
    input.oncancel = () => resolve(null);
    input.click();
  });

/** Stored photos are in the Cache API, so they survive a reload. */
export const createBrowserPhotos = (device) => ({
  takePhoto: () =>
    takeFakePhoto(device, (mode) =>
      drawSampleReceipt({ isBlank: mode === "blank" }),
    ),
  pickPhoto: chooseImageFile,
  storePhoto: async (photoId, photo) => {
    const cache = await openPhotoCache();
    const response = await fetch(photo.uri);
    await cache.put(photoId, new Response(await response.blob()));
  },
  getUploadPart: async (photoId) => {
    const cache = await openPhotoCache();
    const response = await cache.match(photoId);
    return response.blob();
  },
  deletePhoto: async (photoId) => {
    const cache = await openPhotoCache();
    await cache.delete(photoId);
  },
});
