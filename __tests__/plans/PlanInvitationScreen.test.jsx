import { screen } from "@testing-library/react-native";
import PlanInvitationScreen from "@screens/Main/PlanInvitationScreen";
import { summarizePlan } from "@utils/plans/summaries";
import { httpMock, listRequestBodies } from "../support/httpMock";
import { buildPlan, parseMayTime } from "../support/plans";
import { advanceTime, renderScreen } from "../support/render";

const PLAN = { ...summarizePlan(buildPlan([[], []])), isOwner: false };

beforeEach(() => jest.setSystemTime(parseMayTime("14T09:41")));

const renderInvitation = async (status, body) => {
  httpMock.onGet("/invitations/token-1").reply(status, body);
  const result = await renderScreen(PlanInvitationScreen, {
    params: { token: "token-1" },
  });
  await advanceTime(1);
  return result;
};

test("sends the invited name that the user picks", async () => {
  const { user } = await renderInvitation(200, {
    plan: PLAN,
    invitees: [{ id: "guest-1", name: "Jonas" }],
    suggestedGuestId: null,
  });

  await user.press(screen.getByRole("radio", { name: "Jonas" }));
  await user.press(screen.getByRole("button", { name: "Maybe" }));

  expect(listRequestBodies("put", "/invitations/token-1/answer")).toEqual([
    { rsvp: "maybe", guestId: "guest-1" },
  ]);
});

test("opens the Plan for a user who has already joined", async () => {
  const invitation = {
    plan: { ...PLAN, rsvp: "going" },
    invitees: [],
    suggestedGuestId: null,
  };

  const { getCurrentRoute } = await renderInvitation(200, invitation);

  expect(getCurrentRoute()).toMatchObject({
    name: "PlanDetail",
    params: { planId: "plan-1" },
  });
});

test("explains a revoked link", async () => {
  await renderInvitation(404, { code: "invitation_not_found" });

  expect(screen.getByText("This link no longer works")).toBeOnTheScreen();
});
