import axios from "axios";
import { ApiError } from "./ApiError";

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  // FastAPI reads lists as `tag=a&tag=b`.
  paramsSerializer: { indexes: null },
});

let session = null;

export const setApiUrl = (apiUrl) => {
  httpClient.defaults.baseURL = `${apiUrl}/v1`;
};

/** @param {{ token: string, onUnauthorized: () => void } | null} nextSession */
export const setApiSession = (nextSession) => {
  session = nextSession;
};

export const getApiSession = () => session;

const getAuthorizationHeader = () => session && `Bearer ${session.token}`;

const convertToApiError = ({ code, response }) => {
  if (!response) {
    return new ApiError({ code: code === "ETIMEDOUT" ? "timeout" : "network" });
  }
  return new ApiError({
    code: response.data?.code ?? "unknown",
    status: response.status,
    params: response.data?.params,
  });
};

httpClient.interceptors.request.use((config) => {
  config.headers.Authorization = getAuthorizationHeader();
  return config;
});

httpClient.interceptors.response.use(undefined, (error) => {
  // A late 401 for a previous session's token must not end the current session.
  if (
    error.response?.status === 401 &&
    error.config.headers.Authorization === getAuthorizationHeader()
  ) {
    session?.onUnauthorized();
  }
  throw convertToApiError(error);
});
