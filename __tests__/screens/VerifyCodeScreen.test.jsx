import { screen } from "@testing-library/react-native";
import VerifyCodeScreen from "@screens/Auth/VerifyCodeScreen";
import { httpMock, listRequestBodies } from "../support/httpMock";
import { advanceTime, renderScreen } from "../support/render";

const params = {
  provider: "email",
  challengeId: "challenge-1",
  address: "maya@example.com",
};

const pasteCode = async (text) => {
  const { user } = await renderScreen(VerifyCodeScreen, { params });
  await user.paste(screen.getByLabelText("6-digit code"), text);
  await advanceTime(1);
};

test("a code pasted with spaces is submitted as six digits", async () => {
  await pasteCode(" 482 719\n");

  expect(listRequestBodies("post", "/auth/sessions")).toEqual([
    { challengeId: "challenge-1", code: "482719" },
  ]);
});

test("an incorrect code shows the remaining attempts", async () => {
  httpMock
    .onPost("/auth/sessions")
    .reply(422, { code: "code_incorrect", params: { count: 3 } });

  await pasteCode("000000");

  expect(await screen.findByText(/You have 3 tries left/)).toBeOnTheScreen();
});

test("an incorrect code is cleared for the next attempt", async () => {
  httpMock
    .onPost("/auth/sessions")
    .reply(422, { code: "code_incorrect", params: { count: 3 } });

  await pasteCode("000000");

  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("");
});

test("a timeout offers Retry", async () => {
  httpMock.onPost("/auth/sessions").timeout();

  await pasteCode("482719");

  expect(
    await screen.findByRole("button", { name: "Retry" }),
  ).toBeOnTheScreen();
});

test("a new code can be requested after 60 seconds", async () => {
  await renderScreen(VerifyCodeScreen, { params });

  await advanceTime(60_000);

  expect(screen.getByRole("button", { name: "Send again" })).toBeEnabled();
});
