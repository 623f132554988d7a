import Clipboard from "@react-native-clipboard/clipboard";
import { clipboard } from "@services/clipboard";

jest.mock("@react-native-clipboard/clipboard", () =>
  require("@react-native-clipboard/clipboard/jest/clipboard-mock"),
);

test("copied text reaches the system clipboard", () => {
  clipboard.copyText("MAYA7Q22");

  expect(Clipboard.setString).toHaveBeenCalledWith("MAYA7Q22");
});
