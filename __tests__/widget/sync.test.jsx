import { act, screen } from "@testing-library/react-native";
import { getProfile } from "@api/services/profileService";
import Button from "@components/Button";
import { useDeleteAccount, useSignOut } from "@hooks/useSignOut";
import { useWidgetSync } from "@hooks/useWidgetSync";
import { httpMock } from "../support/httpMock";
import { mockPlans } from "../support/plans";
import { advanceTime, renderScreen } from "../support/render";
import { mockStars } from "../support/stars";

const SyncingScreen = () => {
  useWidgetSync();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  return (
    <>
      <Button label="Sign out" onPress={() => signOut.mutate()} />
      <Button label="Delete account" onPress={() => deleteAccount.mutate()} />
    </>
  );
};

const renderSyncingScreen = async (options) => {
  const result = await renderScreen(SyncingScreen, options);
  await advanceTime(100);
  return {
    ...result,
    getSnapshot: () => result.device.values.get("widgetSnapshot"),
  };
};

beforeEach(() => {
  mockStars();
  mockPlans([]);
});

test("the widget receives the companion and the balance", async () => {
  const { getSnapshot } = await renderSyncingScreen();

  expect(getSnapshot().companion).toMatchObject({
    stage: 3,
    balanceText: "420",
  });
});

test("an unchanged snapshot is saved once", async () => {
  const widget = { saveSnapshot: jest.fn() };
  await renderSyncingScreen({ services: { widget } });

  await advanceTime(180_000);

  expect(widget.saveSnapshot).toHaveBeenCalledTimes(1);
});

test("a failure to load Today keeps the previous snapshot", async () => {
  httpMock.onGet("/today").reply(500);

  const { getSnapshot } = await renderSyncingScreen({
    controls: { widgetSnapshot: "previous" },
  });

  expect(getSnapshot()).toBe("previous");
});

test.each(["Sign out", "Delete account"])(
  "%s clears the widget",
  async (name) => {
    httpMock.onDelete().reply(204);
    httpMock.onPost().reply(204);
    const { getSnapshot, user } = await renderSyncingScreen();

    await user.press(screen.getByRole("button", { name }));
    await advanceTime(100);

    expect(getSnapshot()).toBeNull();
  },
);

test("status 401 clears the widget", async () => {
  const { getSnapshot } = await renderSyncingScreen();
  httpMock.onGet("/profile").reply(401, { code: "unauthorized" });

  await act(() => expect(getProfile()).rejects.toThrow());
  await advanceTime(100);

  expect(getSnapshot()).toBeNull();
});
