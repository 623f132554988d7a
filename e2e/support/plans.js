import { randomUUID } from "node:crypto";

const LISBON_ID = 2267057;
const FRIDAY_STOPS = [
  { slug: "torre-de-belem", time: "09:30", durationMinutes: 90 },
  { slug: "pastelaria-vela-branca", time: "11:30", durationMinutes: 45 },
  { slug: "museu-nacional-do-azulejo", time: "14:00", durationMinutes: 120 },
  { slug: "taberna-do-arco-torto", time: "20:00", note: "Table for 4" },
];

/** 09:41 in Lisbon on day 2 of the Plan that `createLisbonPlan` creates. */
export const FRIDAY_MORNING = "2027-05-14T09:41:00+01:00";

export const addPlanItem = (app, plan, fields) =>
  app.callApi("POST", `/plans/${plan.id}/items`, {
    id: randomUUID(),
    day: 2,
    ...fields,
  });

export const addLisbonStop = (app, plan, { slug, ...fields }) =>
  addPlanItem(app, plan, {
    kind: "place",
    placeId: `sample-lisbon-${slug}`,
    ...fields,
  });

export const createEmptyPlan = (app, fields) =>
  app.callApi("POST", "/plans", {
    id: randomUUID(),
    title: "Lisbon with friends",
    cityId: LISBON_ID,
    startDate: "2027-05-13",
    endDate: "2027-05-16",
    ...fields,
  });

/** Creates a Plan for 13 to 16 May 2027, with four stops on Friday 14. */
export const createLisbonPlan = async (app, fields) => {
  const plan = await createEmptyPlan(app, fields);
  for (const stop of FRIDAY_STOPS) {
    await addLisbonStop(app, plan, stop);
  }
  return plan;
};

export const joinPlan = async (server, plan, { displayName, rsvp }) => {
  const { token } = await server.createSession({ displayName });
  await server.sendRequest(
    "PUT",
    `/v1${new URL(plan.shareUrl).pathname}/answer`,
    {
      data: { rsvp },
      headers: { Authorization: `Bearer ${token}` },
    },
  );
};

export const openPlan = async (app, title = "Lisbon with friends") => {
  await app.openTab("Plans");
  await app.page.getByRole("button", { name: title }).click();
  await app.getButton("Plan options").waitFor();
};

export const addNote = async (app, text) => {
  await app.getButton("Add a note").click();
  await app.page.getByRole("textbox", { name: "Note" }).fill(text);
  await app.getButton("Save").click();
};

/** Waits until the phone's storage holds `text`. The cache is written after a short delay. */
export const waitUntilStored = (app, text) =>
  app.page.waitForFunction(
    (expectedText) =>
      Object.values(localStorage).join("").includes(expectedText),
    text,
  );
