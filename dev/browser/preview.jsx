/** The entry point of the browser preview. `?app` omits the panel; `?link=URL` opens a link. */
import { createRoot } from "react-dom/client";
import { AppRegistry } from "react-native";
import App from "../../App";
import { name as appName } from "../../app.json";
import { createBrowserServices } from "./createBrowserServices";
import { applyTextSize } from "./textSize";
import Workbench from "./Workbench";
import "./polyfills";
import "./preview.css";

const MIN_WORKBENCH_WIDTH = 900;

const rootTag = document.getElementById("root");
const parameters = new URLSearchParams(window.location.search);

if (window.innerWidth >= MIN_WORKBENCH_WIDTH && !parameters.has("app")) {
  createRoot(rootTag).render(<Workbench appUrl={`?app&${parameters}`} />);
} else {
  applyTextSize();
  const services = createBrowserServices({
    initialUrl: parameters.get("link"),
  });
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, { rootTag, initialProps: { services } });
}
