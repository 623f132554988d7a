import { useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

const END_TOLERANCE = 80;

/** Keeps the current turn of a `useThreadWindow` in view. Spread `listProps` into its FlashList. */
export const useThreadScroll = (thread, { id, status }) => {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const layoutRef = useRef(null);
  const isAtEndRef = useRef(true);
  const [isTurnBelowView, setIsTurnBelowView] = useState(false);

  const [jumpCount, setJumpCount] = useState(0);
  const turnKey = `${id}:${status}:${jumpCount}`;
  const turnIndex = thread.messages.findLastIndex(
    ({ role }) => role === "user",
  );
  const shownTurnKeyRef = useRef(turnKey);

  // Scrolling to the question, not the end, lets a long reply be read from its first line.
  useEffect(() => {
    let isCancelled = false;
    const isPending = () => !isCancelled && turnKey !== shownTurnKeyRef.current;
    const showTurn = async () => {
      const target = { index: turnIndex, animated: !isMotionReduced };
      await listRef.current.scrollToIndex(target);
      // The scroll ends short if rows are measured during it, as after a refetch at startup.
      if (isPending()) {
        shownTurnKeyRef.current = turnKey;
        listRef.current.scrollToIndex(target);
      }
    };

    if (isPending()) {
      showTurn();
    }
    return () => {
      isCancelled = true;
    };
  }, [isMotionReduced, turnIndex, turnKey]);

  const cancelTurnScroll = () => {
    shownTurnKeyRef.current = turnKey;
  };

  const trackPosition = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distance =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    isAtEndRef.current = distance < END_TOLERANCE;
    const turnTop = listRef.current.getLayout(turnIndex)?.y ?? 0;
    setIsTurnBelowView(turnTop > contentOffset.y + layoutMeasurement.height);
  };

  // A rotation changes every row's height. The keyboard or a longer draft only shrinks the list.
  const keepPosition = ({ nativeEvent: { layout } }) => {
    const previousLayout = layoutRef.current ?? layout;
    layoutRef.current = layout;
    if (layout.width !== previousLayout.width && !isTurnBelowView) {
      setJumpCount(jumpCount + 1);
    } else if (isAtEndRef.current && layout.height < previousLayout.height) {
      listRef.current.scrollToEnd({ animated: false });
    }
  };

  const jumpToLatest = () => {
    thread.showRecent();
    setJumpCount(jumpCount + 1);
  };

  return {
    canJumpToLatest: isTurnBelowView || thread.isDetached,
    jumpToLatest,
    listProps: {
      ref: listRef,
      initialScrollIndex: Math.max(turnIndex, 0),
      onScroll: trackPosition,
      onScrollBeginDrag: cancelTurnScroll,
      onLayout: keepPosition,
    },
  };
};
