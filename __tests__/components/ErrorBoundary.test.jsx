import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import ErrorBoundary from "@components/ErrorBoundary";
import { renderWithProviders } from "../support/render";

let isBroken;

const Child = () => {
  if (isBroken) {
    throw new Error("Render failed");
  }
  return <Text>Content</Text>;
};

const renderBrokenChild = () => {
  isBroken = true;
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  return renderWithProviders(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
};

test("a rendering error is reported", async () => {
  const { device } = await renderBrokenChild();

  expect(device.events).toEqual([
    { type: "crashReport", detail: "Render failed" },
  ]);
});

test("the restart button mounts the children again", async () => {
  const { user } = await renderBrokenChild();
  isBroken = false;

  await user.press(screen.getByRole("button", { name: "Back to the start" }));

  expect(screen.getByText("Content")).toBeOnTheScreen();
});
