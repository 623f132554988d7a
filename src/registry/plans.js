export const apiPaths = {
  today: "/today",
  plans: "/plans",
  plan: (planId) => `/plans/${planId}`,
  planCalendar: (planId) => `/plans/${planId}/calendar`,
  planDay: (planId, day) => `/plans/${planId}/days/${day}`,
  planGuests: (planId) => `/plans/${planId}/guests`,
  planGuest: (planId, guestId) => `/plans/${planId}/guests/${guestId}`,
  planItems: (planId) => `/plans/${planId}/items`,
  planItem: (planId, itemId) => `/plans/${planId}/items/${itemId}`,
  planLinks: (planId) => `/plans/${planId}/links`,
  planMembership: (planId) => `/plans/${planId}/membership`,
  planPlaces: (planId) => `/plans/${planId}/places`,
  invitation: (token) => `/invitations/${encodeURIComponent(token)}`,
  invitationAnswer: (token) =>
    `/invitations/${encodeURIComponent(token)}/answer`,
};

export const queryKeys = {
  today: ["today"],
  plans: ["plans"],
  planList: (period) => ["plans", "list", period],
  planDetails: ["plans", "detail"],
  plan: (planId) => ["plans", "detail", planId],
  allPlanPlaces: ["planPlaces"],
  planPlaces: (planId) => ["planPlaces", planId],
  invitation: (token) => ["invitations", token],
};

export const routeNames = { EDIT_PLAN: "EditPlan" };
