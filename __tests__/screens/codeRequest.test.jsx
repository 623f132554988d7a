import { fireEvent, screen } from "@testing-library/react-native";
import EmailSignInScreen from "@screens/Auth/EmailSignInScreen";
import PhoneSignInScreen from "@screens/Auth/PhoneSignInScreen";
import { httpMock, listRequestBodies } from "../support/httpMock";
import { advanceTime, renderScreen } from "../support/render";

const PORTUGAL = {
  countryCode: "PT",
  countryName: "Portugal",
  aliases: [],
  callingCode: 351,
  isMainCountry: true,
};

const getEmailField = () => screen.getByLabelText("E-mail address");

test("an international number selects its country", async () => {
  httpMock.onGet("/auth/calling-codes").reply(200, [PORTUGAL]);
  const { user } = await renderScreen(PhoneSignInScreen);
  await advanceTime(1);

  await user.paste(screen.getByLabelText("Mobile number"), "+351 912 345 678");

  expect(screen.getByText("Portugal (+351)")).toBeOnTheScreen();
});

test("editing an invalid address clears its error", async () => {
  httpMock.onPost("/auth/email-codes").reply(422, { code: "invalid_request" });
  const { user } = await renderScreen(EmailSignInScreen);
  await user.press(screen.getByRole("button", { name: "Send code" }));
  await screen.findByText(/Enter an address like/);

  await user.type(getEmailField(), "m");

  expect(screen.queryByText(/Enter an address like/)).toBeNull();
});

test("the keyboard's Send key is ignored during a request", async () => {
  httpMock.onPost("/auth/email-codes").reply(() => new Promise(() => {}));
  await renderScreen(EmailSignInScreen);
  fireEvent(getEmailField(), "submitEditing");
  await advanceTime(1);

  fireEvent(getEmailField(), "submitEditing");
  await advanceTime(1);

  expect(listRequestBodies("post", "/auth/email-codes")).toHaveLength(1);
});
