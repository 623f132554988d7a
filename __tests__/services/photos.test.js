import { FileSystem } from "react-native-file-access";
import { launchCamera, launchImageLibrary } from "react-native-image-picker";
import { photos } from "@services/photos";

jest.mock("react-native-image-picker", () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock("react-native-file-access", () => ({
  Dirs: { DocumentDir: "/documents" },
  FileSystem: { cp: jest.fn(), exists: jest.fn(), unlink: jest.fn() },
}));

const PHOTO = { uri: "file:///cache/picked.jpg" };

test("returns the URI of the selected photo", async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ ...PHOTO, type: "image/jpg" }],
  });

  await expect(photos.pickPhoto()).resolves.toEqual(PHOTO);
});

test("returns null when the user cancels", async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  await expect(photos.takePhoto()).resolves.toBeNull();
});

test.each([
  ["permission", "photo_permission_denied"],
  ["camera_unavailable", "camera_unavailable"],
  ["others", "photo_unavailable"],
])("converts the picker error %s to %s", async (errorCode, code) => {
  launchCamera.mockResolvedValue({ errorCode });

  await expect(photos.takePhoto()).rejects.toMatchObject({ code });
});

test("uploads the copy in the documents directory", async () => {
  FileSystem.exists.mockResolvedValue(true);

  await photos.storePhoto("a", PHOTO);

  expect(FileSystem.cp).toHaveBeenCalledWith(
    PHOTO.uri,
    "/documents/photo-a.jpg",
  );
  await expect(photos.getUploadPart("a")).resolves.toMatchObject({
    uri: "file:///documents/photo-a.jpg",
  });
});

test("refuses to upload a missing file", async () => {
  FileSystem.exists.mockResolvedValue(false);

  await expect(photos.getUploadPart("a")).rejects.toMatchObject({
    code: "photo_unavailable",
  });
});

test("deletes the stored copy", async () => {
  FileSystem.exists.mockResolvedValue(true);

  await photos.deletePhoto("a");

  expect(FileSystem.unlink).toHaveBeenCalledWith("/documents/photo-a.jpg");
});
