import App from "../../App";
import { renderOnFakeDevice } from "./render";

/** Renders the whole app. It loads every screen, so prefer `renderScreen` for a single one. */
export const renderApp = (options) =>
  renderOnFakeDevice((services) => <App services={services} />, options);
