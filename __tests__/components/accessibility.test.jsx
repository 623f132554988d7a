import { screen } from "@testing-library/react-native";
import ErrorBanner from "@components/ErrorBanner";
import LoadingIndicator from "@components/LoadingIndicator";
import TextField from "@components/TextField";
import { listAnnouncements } from "../support/announcements";
import { renderWithProviders } from "../support/render";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: () => true,
}));

test("a field's error is announced", async () => {
  await renderWithProviders(<TextField label="Name" error="Enter a name." />);

  expect(listAnnouncements()).toContain("Enter a name.");
});

test("a failed action is announced", async () => {
  await renderWithProviders(<ErrorBanner error={{ code: "not_found" }} />);

  expect(listAnnouncements()).toContain("That’s no longer here.");
});

test("a skeleton is visible with Reduce Motion", async () => {
  await renderWithProviders(<LoadingIndicator />);

  expect(screen.getByLabelText("Loading")).toHaveAnimatedStyle({ opacity: 1 });
});
