import { act, renderHook } from "@testing-library/react-native";
import { useThreadScroll } from "@hooks/useThreadScroll";

/** Renders a thread whose scroll to a new turn at index 1 is still in progress. */
const renderNewTurn = () => {
  const scrollToIndex = jest.fn().mockResolvedValue();
  const { result, rerender } = renderHook(
    ({ id, rowCount }) =>
      useThreadScroll(
        { messages: Array(rowCount).fill({ role: "user" }) },
        { id, status: "sent" },
      ),
    { initialProps: { id: "old", rowCount: 1 } },
  );
  result.current.listProps.ref.current = { scrollToIndex };
  rerender({ id: "new", rowCount: 2 });

  const finishScrolls = async () => {
    await act(() => Promise.resolve());
    return scrollToIndex.mock.calls.map(([{ index }]) => index);
  };
  return { listProps: result.current.listProps, rerender, finishScrolls };
};

test("the scroll to a new turn is repeated once it ends", async () => {
  const { finishScrolls } = renderNewTurn();

  expect(await finishScrolls()).toEqual([1, 1]);
});

test("older rows that load during the scroll move its target", async () => {
  const { rerender, finishScrolls } = renderNewTurn();

  rerender({ id: "new", rowCount: 32 });

  expect((await finishScrolls()).at(-1)).toBe(31);
});

test("a drag cancels the repeated scroll", async () => {
  const { listProps, finishScrolls } = renderNewTurn();

  listProps.onScrollBeginDrag();

  expect(await finishScrolls()).toEqual([1]);
});
