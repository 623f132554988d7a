export const apiPaths = {
  tripDraft: (draftId) => `/trip-drafts/${draftId}`,
  tripDraftApply: (draftId) => `/trip-drafts/${draftId}/apply`,
  tripDraftSave: (draftId) => `/trip-drafts/${draftId}/save`,
  planDayTidy: (planId, day) => `/plans/${planId}/days/${day}/tidy`,
};

export const queryKeys = {
  tripDraft: (draftId) => ["chat", "tripDrafts", draftId],
};

export const routeNames = {};
