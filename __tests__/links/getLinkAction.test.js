import { getLinkAction, getLinkPath } from "@navigation/links";
import { ROUTE_NAMES } from "@navigation/routeNames";

/** Returns the innermost route that `url` opens, or undefined. */
const resolveRoute = (url) => {
  const payload = getLinkAction(getLinkPath(url))?.payload;
  if (payload?.name === ROUTE_NAMES.TABS) {
    return { name: payload.params.screen, params: payload.params.params };
  }
  return payload && { name: payload.name, params: payload.params };
};

describe.each(["roamlark://", "https://roamlark.example/"])("%s", (prefix) => {
  test.each([
    ["today", ROUTE_NAMES.TODAY],
    ["map", ROUTE_NAMES.MAP],
    ["chat", ROUTE_NAMES.CHAT],
    ["plans", ROUTE_NAMES.PLANS],
    ["games", ROUTE_NAMES.GAMES],
    ["stars", ROUTE_NAMES.STARS],
    ["esims", ROUTE_NAMES.ESIMS],
    ["profile", ROUTE_NAMES.PROFILE],
  ])("%s opens %s", (path, name) => {
    expect(resolveRoute(prefix + path).name).toBe(name);
  });

  test.each([
    ["places/osm-n42", ROUTE_NAMES.PLACE_DETAIL, { placeId: "osm-n42" }],
    ["plans/plan-1", ROUTE_NAMES.PLAN_DETAIL, { planId: "plan-1" }],
    ["invitations/a_B-1", ROUTE_NAMES.PLAN_INVITATION, { token: "a_B-1" }],
    ["rooms/ABC234", ROUTE_NAMES.JOIN_ROOM, { code: "ABC234" }],
    ["referrals/MAYA7Q22", ROUTE_NAMES.STARS, { referralCode: "MAYA7Q22" }],
    ["chat?text=sushi", ROUTE_NAMES.CHAT, { text: "sushi" }],
  ])("%s opens %s with %j", (path, name, params) => {
    expect(resolveRoute(prefix + path)).toEqual({ name, params });
  });
});

test("a spoken request keeps its punctuation and script", () => {
  const text = "2+2 seats & 寿司 at #1, 100% sure... ok?";

  expect(
    resolveRoute(`roamlark://chat?text=${encodeURIComponent(text)}`).params,
  ).toEqual({ text });
});

test.each(["/", "#day-2", "?utm_source=mail", "?token=other&palette=unknown"])(
  "the suffix %s is ignored",
  (suffix) => {
    expect(
      resolveRoute(`roamlark://invitations/token-1${suffix}`).params,
    ).toEqual({ token: "token-1" });
  },
);

test("invalid escapes in a request still open Chat", () => {
  expect(resolveRoute("roamlark://chat?text=%E0%A4%A").name).toBe(
    ROUTE_NAMES.CHAT,
  );
});

test.each([
  "roamlark://",
  "roamlark://unknown",
  "roamlark://places",
  "roamlark://rooms/",
  "roamlark://plans/plan-1/extra",
  "roamlark://places/%E0%A4%A",
  "roamlark://places/..%2Fprofile",
  "roamlark://plans/%2e%2e",
  "other://today",
])("%s opens nothing", (url) => {
  expect(resolveRoute(url)).toBeUndefined();
});
