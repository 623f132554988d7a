import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import BottomSheet from "@components/BottomSheet";
import Touchable from "@components/Touchable";
import { displayToast } from "@utils/displayToast";
import { pressAndroidBack } from "../support/backButton";
import { renderWithProviders } from "../support/render";

const SheetOpener = ({ isButtonRemoved = false }) => {
  const [sheetState, setSheetState] = useState("initial");
  return (
    <>
      {!(isButtonRemoved && sheetState === "closed") && (
        <Touchable aria-label="Open" onPress={() => setSheetState("open")} />
      )}
      {sheetState === "open" && (
        <BottomSheet label="Options" onClose={() => setSheetState("closed")} />
      )}
    </>
  );
};

const openSheet = async (props) => {
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  await renderWithProviders(<SheetOpener {...props} />);
  fireEvent.press(screen.getByRole("button", { name: "Open" }));
};

const listFocusedLabels = () =>
  AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(
    ([{ props }]) => props.accessibilityLabel ?? props["aria-label"],
  );

test("an opened sheet takes the screen reader's focus", async () => {
  await openSheet();

  expect(listFocusedLabels()).toEqual(["Options"]);
});

test("an opened sheet dismisses the toast", async () => {
  await renderWithProviders(<SheetOpener />);
  act(() => displayToast("Saved"));
  const toast = screen.getByText("Saved");

  fireEvent.press(screen.getByRole("button", { name: "Open" }));

  expect(toast).not.toBeOnTheScreen();
});

test("closing a sheet returns the focus to the control that opened it", async () => {
  await openSheet();

  pressAndroidBack();

  expect(listFocusedLabels()).toEqual(["Options", "Open"]);
});

test("a removed control does not get the focus", async () => {
  await openSheet({ isButtonRemoved: true });

  pressAndroidBack();

  expect(listFocusedLabels()).toEqual(["Options"]);
});
