import { AppRegistry } from "react-native";
import { createNativeServices } from "@services/createNativeServices";
import App from "./App";
import { name as appName } from "./app.json";

// Babel inlines this variable when the release bundle is built.
const services = createNativeServices({ apiUrl: process.env.ROAMLARK_API_URL });

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
