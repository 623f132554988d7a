import { API_PATHS } from "@api/apiPaths";
import { httpClient } from "@api/httpClient";

/** @param {import("@api/schema").EventName} name */
export const recordEvent = (name) =>
  httpClient.post(API_PATHS.events, { name });
