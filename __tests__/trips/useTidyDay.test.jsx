import { screen } from "@testing-library/react-native";
import Button from "@components/Button";
import { useTidyDay } from "@hooks/useTidyDay";
import { httpMock } from "../support/httpMock";
import { renderWithProviders } from "../support/render";

const TidyButton = () => {
  const { tidyDay } = useTidyDay("plan-1");
  return <Button label="Tidy" onPress={() => tidyDay(2)} />;
};

const renderTidyButton = (result) => {
  httpMock.onPost("/plans/plan-1/days/2/tidy").reply(200, {
    savedTravelMinutes: 0,
    unscheduledNames: [],
    undoDraftId: "draft-1",
    ...result,
  });
  return renderWithProviders(<TidyButton />);
};

test.each([
  [{ savedTravelMinutes: 25 }, /25 min less travel/],
  [{ unscheduledNames: ["Crypt"] }, /Crypt is closed or doesn’t fit/],
  [{ undoDraftId: null }, /already in good order/],
])("reports the result %j", async (result, expectedMessage) => {
  const { user } = await renderTidyButton(result);

  await user.press(screen.getByRole("button", { name: "Tidy" }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("Undo applies the reverse change", async () => {
  httpMock.onPost("/trip-drafts/draft-1/apply").reply(200, {});
  const { user } = await renderTidyButton();
  await user.press(screen.getByRole("button", { name: "Tidy" }));

  await user.press(await screen.findByRole("button", { name: "Undo" }));

  expect(httpMock.history.post.at(-1).url).toBe("/trip-drafts/draft-1/apply");
});

test("explains that tidying needs a connection", async () => {
  const { user, setOnline } = await renderTidyButton();
  await setOnline(false);

  await user.press(screen.getByRole("button", { name: "Tidy" }));

  expect(await screen.findByText(/when you’re back online/)).toBeOnTheScreen();
});
