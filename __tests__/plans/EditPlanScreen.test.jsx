import { screen } from "@testing-library/react-native";
import EditPlanScreen from "@screens/Main/EditPlanScreen";
import { httpMock } from "../support/httpMock";
import {
  buildNote,
  buildPlan,
  buildRideItem,
  mockPlans,
  parseMayTime,
} from "../support/plans";
import { advanceTime, renderScreen } from "../support/render";

const renderForm = async (plan) => {
  mockPlans([plan]);
  const result = await renderScreen(EditPlanScreen, {
    params: { planId: plan.id },
  });
  await advanceTime(1);
  return result;
};

beforeEach(() => jest.setSystemTime(parseMayTime("14T09:41")));

test("new dates that affect items and a ride are confirmed before saving", async () => {
  const { user } = await renderForm(
    buildPlan([[buildRideItem()], [buildNote("Market")]]),
  );

  for (const name of [
    /^Dates/,
    "Friday 21 May 2027",
    "Use 21 May",
    "Save changes",
  ]) {
    await user.press(screen.getByLabelText(name));
  }

  expect(screen.getByText("1 item moves to Fri 21 May")).toBeOnTheScreen();
  expect(
    screen.getByText(/Ride to Airport is still on Fri 14 May at 18:00/),
  ).toBeOnTheScreen();
  expect(httpMock.history.patch).toHaveLength(0);
});

test("the calendar refuses more than 30 days", async () => {
  const { user } = await renderForm(buildPlan([[], []]));

  for (const name of [/^Dates/, "Saturday 1 May 2027", "Monday 31 May 2027"]) {
    await user.press(screen.getByLabelText(name));
  }

  expect(screen.getByText(/more than 30 days/)).toBeOnTheScreen();
});
