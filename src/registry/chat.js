export const apiPaths = {
  chatMessages: "/chat/messages",
  chatPreview: "/chat/preview",
  chatUsage: "/chat/usage",
  consents: "/consents",
  consent: (consentId) => `/consents/${consentId}`,
};

export const queryKeys = {
  chatMessages: ["chat", "messages"],
  chatUsage: ["chat", "usage"],
  messagePreview: (text) => ["messagePreview", text],
  consents: ["consents"],
};

export const routeNames = {};
