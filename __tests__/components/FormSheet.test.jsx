import { fireEvent, screen } from "@testing-library/react-native";
import FormSheet from "@components/FormSheet";
import { pressAndroidBack } from "../support/backButton";
import { renderWithProviders } from "../support/render";

const openDiscardQuestion = async () => {
  const onClose = jest.fn();
  await renderWithProviders(
    <FormSheet isDirty title="Edit note" onClose={onClose} />,
  );
  fireEvent.press(screen.getByRole("button", { name: "Close" }));
  return onClose;
};

test("closing a changed form asks first", async () => {
  await openDiscardQuestion();

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("the covered sheet is hidden from screen readers", async () => {
  await openDiscardQuestion();

  expect(screen.queryByRole("heading", { name: "Edit note" })).toBeNull();
});

test("Android back closes only the top sheet", async () => {
  const onClose = await openDiscardQuestion();

  pressAndroidBack();

  expect(screen.queryByText("Discard your changes?")).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

test("Discard closes the form", async () => {
  const onClose = await openDiscardQuestion();

  fireEvent.press(screen.getByRole("button", { name: "Discard" }));

  expect(onClose).toHaveBeenCalled();
});
