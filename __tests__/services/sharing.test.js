import { Buffer } from "node:buffer";
import Share from "react-native-share";
import { sharing } from "@services/sharing";

jest.mock("react-native-share", () => ({ open: jest.fn() }));

const LINK = {
  message: "Join me",
  url: "https://roamlark.example/rooms/ABC234",
};
const FILE = {
  baseName: "Lisbon",
  mimeType: "text/calendar",
  text: "Café 東京",
};

// Unless `failOnCancel` is false, the library rejects when the user dismisses the sheet.
const dismissSheet = async ({ failOnCancel = true }) => {
  if (failOnCancel) {
    throw new Error("User did not share");
  }
  return { success: false, dismissedAction: true };
};

test("a link is shared with its message", async () => {
  await sharing.shareLink(LINK);

  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining(LINK));
});

test.each([
  ["shareLink", LINK],
  ["shareTextFile", FILE],
])("dismissing the sheet of %s is not an error", async (method, content) => {
  Share.open.mockImplementation(dismissSheet);

  await expect(sharing[method](content)).resolves.toMatchObject({
    dismissedAction: true,
  });
});

test("a file is shared as UTF-8", async () => {
  await sharing.shareTextFile(FILE);

  const [{ url }] = Share.open.mock.lastCall;
  expect(url).toBe(
    `data:text/calendar;base64,${Buffer.from(FILE.text).toString("base64")}`,
  );
});

test("sharing a file needs no storage permission", async () => {
  await sharing.shareTextFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ useInternalStorage: true }),
  );
});
