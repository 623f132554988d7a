import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, userEvent } from "@testing-library/react-native";
import { View } from "react-native";
import SheetHost from "@components/SheetHost";
import AppProviders from "@context/AppProviders";
import WriteQueueProvider from "@context/WriteQueueProvider";
import { useProfile } from "@hooks/useProfile";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { createFakeServices } from "../../dev/fakes/createFakeServices";
import { createFakeDevice } from "../../dev/fakes/device";
import { createMemoryStorage } from "./createMemoryStorage";
import "./FakeWebSocket";
import { httpMock } from "./httpMock";

export const PROFILE = {
  id: "user-1",
  authMethod: "email",
  contact: "maya@example.com",
  displayName: "Maya",
  currency: "EUR",
  distanceUnit: "metric",
  timeZone: "Europe/Lisbon",
  tier: "free",
  starBalance: 0,
  isOnboarded: true,
};

const CONFIG = {
  publicUrl: "https://roamlark.example",
  signInProviders: ["email"],
  aiRecipient: "Roamlark Assistant",
  isAiBuiltIn: true,
  mapTileUrl: null,
  mapTileAttribution: "",
  hasRideProvider: true,
  hasEsimStore: true,
  hasSubscriptions: true,
};

const Stack = createNativeStackNavigator();

export const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/**
 * Renders `createElement(services)` on a fake device. `controls` are the device's values;
 * `profile`, `config` and `services` override the defaults.
 */
export const renderOnFakeDevice = async (
  createElement,
  {
    isSignedIn = true,
    profile,
    config,
    controls,
    initialUrl,
    services: serviceOverrides,
  } = {},
) => {
  httpMock.onGet("/profile").reply(200, { ...PROFILE, ...profile });
  httpMock.onGet("/config").reply(200, { ...CONFIG, ...config });

  const credentials = isSignedIn
    ? { userId: PROFILE.id, token: "token-1" }
    : null;
  const device = createFakeDevice({
    apiUrl: CONFIG.publicUrl,
    values: new Map(Object.entries({ credentials, ...controls })),
  });
  let networkListener;
  const services = {
    ...createFakeServices(device, { initialUrl }),
    network: {
      subscribe: (listener) => {
        networkListener = listener;
        listener(true);
        return () => {};
      },
    },
    storage: createMemoryStorage(),
    Blurhash: View,
    LottieView: View,
    WebView: View,
    ...serviceOverrides,
  };

  render(createElement(services));
  // The cache, the session and the profile load in sequence, with a render after each.
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) {
    await advanceTime(1);
  }

  return {
    device,
    services,
    user: userEvent.setup(),
    setOnline: (isOnline) => act(async () => networkListener(isOnline)),
  };
};

const TestNavigator = ({ navigationRef, renderSubject, params }) =>
  useProfile() && (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Subject" initialParams={params}>
          {renderSubject}
        </Stack.Screen>
        {Object.values(ROUTE_NAMES).map((name) => (
          <Stack.Screen key={name} name={name}>
            {() => null}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );

/** Renders one screen for a signed-in user. `getCurrentRoute` shows where it navigates. */
export const renderScreen = async (
  ScreenComponent,
  { params, ...options } = {},
) => {
  const navigationRef = createNavigationContainerRef();
  const result = await renderOnFakeDevice(
    (services) => (
      <AppProviders services={services}>
        <SheetHost>
          <WriteQueueProvider>
            <TestNavigator
              navigationRef={navigationRef}
              params={params}
              renderSubject={(props) => <ScreenComponent {...props} />}
            />
          </WriteQueueProvider>
        </SheetHost>
      </AppProviders>
    ),
    options,
  );
  return { ...result, getCurrentRoute: () => navigationRef.getCurrentRoute() };
};

export const renderWithProviders = (element, options) =>
  renderScreen(() => element, options);
