import { STORED_VALUE_PREFIX } from "../../dev/browser/storedValues";

const API_ROUTE_PATTERN = "**/v1/**";
const MAX_CLOCK_DIFFERENCE_MS = 30_000;

/** One device that runs the app. */
export class AppDriver {
  constructor(page, server, defaultControls = {}) {
    this.page = page;
    this.server = server;
    this.defaultControls = defaultControls;
  }

  /** Starts the app. `controls` sets the fake device's values, and `link` is the opening URL. */
  async launch({ controls = {}, link } = {}) {
    const serverTime = await this.server.getTime();
    if (Math.abs(serverTime - Date.now()) > MAX_CLOCK_DIFFERENCE_MS) {
      await this.page.clock.setSystemTime(serverTime);
    }
    // `localStorage` is writable only from a document of the preview's origin.
    await this.page.goto("/dev/clock");
    const values = { ...this.defaultControls, ...controls };
    for (const [name, value] of Object.entries(values)) {
      await this.setControl(name, value);
    }
    await this.page.goto(
      link ? `/?app&link=${encodeURIComponent(link)}` : "/?app",
    );
  }

  /** Starts the app on a new account, or on `login` (`{ email, displayName, tier }`). */
  async launchSignedIn({ login, controls, link } = {}) {
    const { token, profile } = await this.server.createSession(login);
    this.token = token;
    this.profile = profile;
    await this.launch({
      controls: { ...controls, credentials: { userId: profile.id, token } },
      link,
    });
  }

  /** Calls the API as the user of `launchSignedIn`. */
  callApi(method, path, data) {
    return this.server.sendRequest(method, `/v1${path}`, {
      data,
      headers: { Authorization: `Bearer ${this.token}` },
    });
  }

  setControl(name, value) {
    return this.page.evaluate(
      ([key, json]) => {
        localStorage.setItem(key, json);
        window.dispatchEvent(new Event("storage"));
      },
      [STORED_VALUE_PREFIX + name, JSON.stringify(value)],
    );
  }

  /** Blocks the API but not the app's own files, so `page.reload()` is an offline cold start. */
  async goOffline() {
    await this.page.route(API_ROUTE_PATTERN, (route) => route.abort());
    await this.setControl("network", "offline");
  }

  async goOnline() {
    await this.page.unroute(API_ROUTE_PATTERN);
    await this.setControl("network", "online");
  }

  /** Returns the details of the fake device's events of `type`, such as "shareLink". */
  async listEvents(type) {
    const events = await this.page.evaluate(() => window.roamlarkDev.events);
    return events
      .filter((event) => event.type === type)
      .map((event) => event.detail);
  }

  openLink(url) {
    return this.page.evaluate(
      (link) => window.roamlarkDev.deliverUrl(link),
      url,
    );
  }

  openTab(name) {
    return this.page.getByRole("tab", { name }).click();
  }

  getButton(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Locates text on the visible screen only; the screens below it stay in the document. */
  getText(text) {
    return this.page
      .getByText(text)
      .and(this.page.locator(":not([aria-hidden=true] *)"))
      .filter({ visible: true });
  }
}
