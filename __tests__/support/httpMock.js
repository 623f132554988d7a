import MockAdapter from "axios-mock-adapter";
import { httpClient } from "@api/httpClient";

/** Answers the app's requests. A request without a handler gets status 404. */
export const httpMock = new MockAdapter(httpClient);

/** Returns the JSON bodies sent to `path` with `method`, oldest first. */
export const listRequestBodies = (method, path) =>
  httpMock.history[method]
    .filter((request) => request.url === path)
    .map((request) => JSON.parse(request.data));

afterEach(() => httpMock.reset());
