import { findStoredPlace } from "@api/planCache";
import { syncStoredPlans } from "@api/planStorage";
import { createQueryClient } from "@api/queryClient";
import { QUERY_KEYS } from "@api/queryKeys";
import { summarizePlan } from "@utils/plans/summaries";
import { httpMock } from "../support/httpMock";
import { buildPlan, buildStop, mockPlans } from "../support/plans";

const STOP = buildStop("Tower");
const PLAN = buildPlan([[STOP]]);
const SUMMARY = summarizePlan(PLAN);

const createSyncedClient = async () => {
  mockPlans([PLAN]);
  httpMock.onGet("/plans/plan-1/places").reply(200, [STOP.place]);
  const queryClient = createQueryClient();
  await syncStoredPlans(queryClient, [SUMMARY]);
  httpMock.resetHistory();
  return queryClient;
};

const listRequestedPaths = () =>
  httpMock.history.get.map((request) => request.url);

test("stores the places of an upcoming Plan", async () => {
  const queryClient = await createSyncedClient();

  expect(findStoredPlace(queryClient, "Tower")).toEqual(STOP.place);
});

test("does not download an unchanged Plan again", async () => {
  await syncStoredPlans(await createSyncedClient(), [SUMMARY]);

  expect(listRequestedPaths()).toEqual([]);
});

test("downloads a changed Plan, but not the places that it already has", async () => {
  const changedSummary = { ...SUMMARY, updatedAt: "2027-05-02T12:00:00Z" };

  await syncStoredPlans(await createSyncedClient(), [changedSummary]);

  expect(listRequestedPaths()).toEqual(["/plans/plan-1"]);
});

test("does not download a Plan beyond the storage limit", async () => {
  const largeSummary = { ...SUMMARY, id: "plan-2", stopCount: 1000 };

  await syncStoredPlans(await createSyncedClient(), [SUMMARY, largeSummary]);

  expect(listRequestedPaths()).toEqual([]);
});

test("evicts the places of a Plan that has ended", async () => {
  const queryClient = await createSyncedClient();

  await syncStoredPlans(queryClient, []);

  expect(findStoredPlace(queryClient, "Tower")).toBeUndefined();
});

test("keeps only the three past Plans that were opened last", async () => {
  const queryClient = createQueryClient();
  [1, 2, 3, 4].forEach((updatedAt) =>
    queryClient.setQueryData(QUERY_KEYS.plan(`past-${updatedAt}`), PLAN, {
      updatedAt,
    }),
  );

  await syncStoredPlans(queryClient, []);

  const queries = queryClient.getQueriesData({
    queryKey: QUERY_KEYS.planDetails,
  });
  expect(queries.map(([queryKey]) => queryKey.at(-1))).toEqual([
    "past-2",
    "past-3",
    "past-4",
  ]);
});
