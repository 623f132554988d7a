import { Linking, NativeModules, Platform } from "react-native";
import { links } from "@services/links";

const launchOnIos = ({ launchUrl = null, assistantUrl = null }) => {
  jest.replaceProperty(Platform, "OS", "ios");
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  NativeModules.AssistantLink = { takePendingUrl: async () => assistantUrl };
};

test("the initial URL is the link that launched the app", async () => {
  launchOnIos({ launchUrl: "roamlark://today" });

  await expect(links.getInitialUrl()).resolves.toBe("roamlark://today");
});

test("the initial URL is the Siri request that launched the app", async () => {
  launchOnIos({ assistantUrl: "roamlark://chat?text=sushi" });

  await expect(links.getInitialUrl()).resolves.toBe(
    "roamlark://chat?text=sushi",
  );
});

test("a launch from the icon has no initial URL", async () => {
  launchOnIos({});

  await expect(links.getInitialUrl()).resolves.toBeNull();
});

test("Android needs no AssistantLink module", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  Linking.getInitialURL.mockResolvedValue("roamlark://chat");
  delete NativeModules.AssistantLink;

  await expect(links.getInitialUrl()).resolves.toBe("roamlark://chat");
});

test("a subscriber receives the URL of an event", () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: "roamlark://today" });

  expect(listener).toHaveBeenCalledWith("roamlark://today");
});

test("a URL that no app handles is rejected", async () => {
  Linking.openURL.mockRejectedValue(new Error("Unable to open URL: tel:+351"));

  await expect(links.openUrl("tel:+351")).rejects.toThrow("Unable to open URL");
});
