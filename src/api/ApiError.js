const TRANSIENT_STATUSES = [401, 429, 502, 503, 504];

/** A failed request. `status` is undefined when no response arrived. */
export class ApiError extends Error {
  constructor({ code, status, params = {} }) {
    super(`Request failed with code=${code}, status=${status}`);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.params = params;
  }

  /** Whether the same request can succeed later, without a change by the user. */
  get isTransient() {
    return (
      this.status === undefined || TRANSIENT_STATUSES.includes(this.status)
    );
  }
}
