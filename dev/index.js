/** The entry point of phone debug builds: real device adapters, with fake billing and wallet. */
import { AppRegistry, NativeModules } from "react-native";
import { createNativeServices } from "@services/createNativeServices";
import App from "../App";
import { name as appName } from "../app.json";
import { createFakeBilling } from "./fakes/billing";
import { createFakeDevice } from "./fakes/device";
import { createFakeWallet } from "./fakes/wallet";
import ports from "./ports.json";

// The dev API runs on the computer that serves this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const apiUrl = `http://${hostname}:${ports.api}`;
const device = createFakeDevice({ apiUrl });

const services = {
  ...createNativeServices({ apiUrl }),
  billing: createFakeBilling(device),
  wallet: createFakeWallet(device),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
