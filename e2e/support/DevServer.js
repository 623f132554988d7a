import { randomUUID } from "node:crypto";

/** Controls the test server through its dev routes. */
export class DevServer {
  constructor(request) {
    this.request = request;
  }

  /** Returns the JSON body, or throws if the status is not 2xx. */
  async sendRequest(method, path, options) {
    const response = await this.request.fetch(path, {
      method,
      failOnStatusCode: true,
      ...options,
    });
    return response.status() === 204 ? null : response.json();
  }

  reset() {
    return this.sendRequest("POST", "/dev/reset");
  }

  setControl(name, value) {
    return this.sendRequest("PUT", `/dev/controls/${name}`, {
      data: { value },
    });
  }

  async getTime() {
    const { time } = await this.sendRequest("GET", "/dev/clock");
    return new Date(time);
  }

  /** Sets the server's clock, which keeps running. An app launched afterwards shares it. */
  setTime(time) {
    return this.sendRequest("PUT", "/dev/clock", { data: { time } });
  }

  async advanceTime(seconds) {
    const time = await this.getTime();
    await this.setTime(new Date(time.getTime() + seconds * 1000));
  }

  async getLastCode() {
    const { lastCode } = await this.sendRequest("GET", "/dev/state");
    return lastCode.code;
  }

  createSession(login) {
    const data = {
      email: `${randomUUID()}@example.com`,
      displayName: "Maya",
      ...login,
    };
    return this.sendRequest("POST", "/dev/sessions", { data });
  }
}
