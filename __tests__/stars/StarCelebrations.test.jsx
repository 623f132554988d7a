import { focusManager, useQueryClient } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { useReducedMotion } from "react-native-reanimated";
import { QUERY_KEYS } from "@api/queryKeys";
import StarCelebrations from "@components/stars/StarCelebrations";
import { useHasOpenSheet } from "@hooks/useHasOpenSheet";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { httpMock, listRequestBodies } from "../support/httpMock";
import { advanceTime, renderScreen } from "../support/render";
import { mockStars } from "../support/stars";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(),
}));

jest.mock("@hooks/useHasOpenSheet");

const CLAIM_PATH = "/companion/celebrations";

beforeEach(() => {
  focusManager.setFocused(true);
  useReducedMotion.mockReturnValue(false);
  useHasOpenSheet.mockReturnValue(false);
});

const renderCelebrations = async ({
  celebratedStage = 3,
  isGranted = true,
} = {}) => {
  mockStars({ companion: { celebratedStage } });
  httpMock.onPost(CLAIM_PATH).reply(({ data }) => {
    const companion = {
      name: "Pip",
      stage: 3,
      celebratedStage: JSON.parse(data).stage,
    };
    mockStars({ companion });
    return [200, { isGranted, companion }];
  });
  const handles = {};
  const Subject = ({ navigation }) => {
    Object.assign(handles, { navigation, queryClient: useQueryClient() });
    return <StarCelebrations />;
  };
  const { device, getCurrentRoute } = await renderScreen(Subject);
  await advanceTime(10);

  return {
    device,
    getCurrentRoute,
    openRoute: async (routeName) => {
      await act(async () => handles.navigation.navigate(routeName));
      await advanceTime(10);
    },
    receiveBalance: async (balance) => {
      mockStars({ balance });
      handles.queryClient.invalidateQueries({ queryKey: QUERY_KEYS.stars });
      await advanceTime(10);
    },
  };
};

const queryBurstAnimation = () =>
  screen.queryByTestId("star-burst", { includeHiddenElements: true });

test("an increase of the balance is animated", async () => {
  const { receiveBalance } = await renderCelebrations();

  await receiveBalance(440);

  expect(screen.getByText("+20 Stars")).toBeOnTheScreen();
  expect(queryBurstAnimation()).not.toBeNull();
});

test("an award plays one haptic signal", async () => {
  const { device, receiveBalance } = await renderCelebrations();

  await receiveBalance(440);

  expect(device.events).toMatchObject([{ type: "signalAward" }]);
});

test("with Reduce Motion an award has no Lottie animation", async () => {
  useReducedMotion.mockReturnValue(true);
  const { receiveBalance } = await renderCelebrations();

  await receiveBalance(440);

  expect(screen.getByText("+20 Stars")).toBeOnTheScreen();
  expect(queryBurstAnimation()).toBeNull();
});

test("the first loaded balance is not an award", async () => {
  await renderCelebrations();

  expect(screen.queryByText(/Stars/)).toBeNull();
});

test("stages earned while the app was closed are celebrated once each, in order", async () => {
  const { openRoute, getCurrentRoute } = await renderCelebrations({
    celebratedStage: 1,
  });
  const openedStages = [];

  for (let visitIndex = 0; visitIndex < 3; visitIndex += 1) {
    await openRoute(ROUTE_NAMES.TODAY);
    openedStages.push(getCurrentRoute().params?.stage);
  }

  expect(openedStages).toEqual([2, 3, undefined]);
});

test("a celebration that another device has claimed does not play", async () => {
  const { openRoute, getCurrentRoute } = await renderCelebrations({
    celebratedStage: 2,
    isGranted: false,
  });

  await openRoute(ROUTE_NAMES.TODAY);

  expect(listRequestBodies("post", CLAIM_PATH)).toEqual([{ stage: 3 }]);
  expect(getCurrentRoute().name).toBe(ROUTE_NAMES.TODAY);
});

test("a celebration plays when its claim gets no response", async () => {
  const { openRoute, getCurrentRoute } = await renderCelebrations({
    celebratedStage: 2,
  });
  httpMock.onPost(CLAIM_PATH).timeout();

  await openRoute(ROUTE_NAMES.TODAY);

  expect(getCurrentRoute().name).toBe(ROUTE_NAMES.STAGE_CELEBRATION);
});

test("an app in the background claims no celebration", async () => {
  const { openRoute } = await renderCelebrations({ celebratedStage: 2 });
  act(() => focusManager.setFocused(false));

  await openRoute(ROUTE_NAMES.TODAY);

  expect(listRequestBodies("post", CLAIM_PATH)).toEqual([]);
});

test("a celebration does not interrupt a form", async () => {
  const { openRoute, getCurrentRoute } = await renderCelebrations({
    celebratedStage: 2,
  });

  await openRoute(ROUTE_NAMES.PLAN_FORM);

  expect(getCurrentRoute().name).toBe(ROUTE_NAMES.PLAN_FORM);
});

test("a celebration does not start under an open sheet", async () => {
  useHasOpenSheet.mockReturnValue(true);
  const { openRoute, getCurrentRoute } = await renderCelebrations({
    celebratedStage: 2,
  });

  await openRoute(ROUTE_NAMES.TODAY);

  expect(getCurrentRoute().name).toBe(ROUTE_NAMES.TODAY);
});
