import { screen } from "@testing-library/react-native";
import OnboardingScreen from "@screens/Auth/OnboardingScreen";
import { httpMock, listRequestBodies } from "../support/httpMock";
import { advanceTime, PROFILE, renderScreen } from "../support/render";
import { renderApp } from "../support/renderApp";

const getCodeField = () => screen.getByLabelText("Invite code (optional)");

test("a pasted referral link becomes its code", async () => {
  const { user } = await renderScreen(OnboardingScreen);

  await user.paste(
    getCodeField(),
    "https://roamlark.example/referrals/MAYA7Q22?from=chat",
  );

  expect(getCodeField()).toHaveDisplayValue("MAYA7Q22");
});

test("an unknown code is reported and does not block sign-up", async () => {
  httpMock.onGet("/referral-codes/NOPE").reply(200, { isValid: false });
  httpMock.onPost("/onboarding").reply(200, PROFILE);
  const { user } = await renderScreen(OnboardingScreen);
  await user.paste(getCodeField(), "NOPE");
  await advanceTime(1000);
  await screen.findByText(/We don’t know that code/);

  await user.press(screen.getByRole("button", { name: "Start exploring" }));

  expect(listRequestBodies("post", "/onboarding")).toHaveLength(1);
});

test("an unknown code that is submitted at once is reported afterwards", async () => {
  httpMock.onGet("/referral-codes/NOPE").reply(200, { isValid: false });
  httpMock.onPost("/onboarding").reply(200, PROFILE);
  const { user } = await renderScreen(OnboardingScreen);
  await user.paste(getCodeField(), "NOPE");

  await user.press(screen.getByRole("button", { name: "Start exploring" }));

  expect(await screen.findByText(/you’ve joined without it/)).toBeOnTheScreen();
});

test("a missing name is explained beside its field", async () => {
  const { user } = await renderScreen(OnboardingScreen, {
    profile: { displayName: "" },
  });

  await user.press(screen.getByRole("button", { name: "Start exploring" }));

  expect(screen.getByText("Tell us what to call you.")).toBeOnTheScreen();
});

test("a partly typed code is not reported as unknown", async () => {
  httpMock.onGet("/referral-codes/MAYA").reply(200, { isValid: false });
  const { user } = await renderScreen(OnboardingScreen);

  await user.type(getCodeField(), "MAYA", { skipBlur: true });
  await advanceTime(1000);
  await advanceTime(10);

  expect(screen.queryByText(/We don’t know that code/)).toBeNull();
});

test("a user can leave Onboarding for another account", async () => {
  const { user } = await renderApp({ profile: { isOnboarded: false } });

  await user.press(
    await screen.findByRole("button", { name: "Use another account" }),
  );

  expect(
    await screen.findByRole("button", { name: "Continue with e-mail" }),
  ).toBeOnTheScreen();
});
