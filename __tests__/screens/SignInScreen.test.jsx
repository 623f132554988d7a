import { screen } from "@testing-library/react-native";
import SignInScreen from "@screens/Auth/SignInScreen";
import { renderScreen } from "../support/render";

test("only the methods that the server offers are shown", async () => {
  await renderScreen(SignInScreen, {
    config: { signInProviders: ["google", "phone"] },
  });

  expect(
    await screen.findByRole("button", { name: /Continue with/ }),
  ).toHaveTextContent("Continue with phone");
});

test("cancelling platform sign-in is not an error", async () => {
  const { user, device } = await renderScreen(SignInScreen, {
    config: { signInProviders: ["apple"] },
  });
  device.confirm = async () => false;

  await user.press(
    await screen.findByRole("button", { name: "Continue with Apple" }),
  );

  expect(
    await screen.findByRole("button", { name: "Continue with Apple" }),
  ).toBeEnabled();
  expect(screen.queryByText(/went wrong/)).toBeNull();
});
