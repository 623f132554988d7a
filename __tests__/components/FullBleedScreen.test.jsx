import { fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import FullBleedScreen from "@components/FullBleedScreen";
import { renderWithProviders } from "../support/render";
import { resizeWindow } from "../support/window";

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

const renderScrolledScreen = async (windowSize) => {
  await resizeWindow(windowSize);
  await renderWithProviders(
    <FullBleedScreen title="Title">
      <Text>Content</Text>
    </FullBleedScreen>,
  );
  fireEvent.scroll(screen.getByText("Content"), {
    nativeEvent: { contentOffset: { y: 500 } },
  });
};

const queryTitle = () =>
  screen.queryByText("Title", { includeHiddenElements: true });

test("the title bar is removed when rotation puts the cover at the side", async () => {
  await renderScrolledScreen(PORTRAIT);

  await resizeWindow(LANDSCAPE);

  expect(queryTitle()).toBeNull();
});

test("the title bar appears when rotation puts the cover out of view", async () => {
  await renderScrolledScreen(LANDSCAPE);

  await resizeWindow(PORTRAIT);

  expect(queryTitle()).toBeOnTheScreen();
});
