import { useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

const END_TOLERANCE = 80;

/** Keeps the current turn of `messages` in view. Spread `listProps` into the thread's FlashList. */
export const useThreadScroll = (messages) => {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const heightRef = useRef(0);
  const isAtEndRef = useRef(true);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  const { id, status } = messages.at(-1);
  const turnKey = `${id}:${status}`;
  const turnIndex = messages.findLastIndex(({ role }) => role === "user");
  const shownTurnKeyRef = useRef(turnKey);

  // Scrolling to the question, not the end, lets a long reply be read from its first line.
  useEffect(() => {
    if (turnKey !== shownTurnKeyRef.current) {
      shownTurnKeyRef.current = turnKey;
      listRef.current.scrollToIndex({
        index: turnIndex,
        animated: !isMotionReduced,
      });
    }
  }, [isMotionReduced, turnIndex, turnKey]);

  const trackPosition = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distance =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    isAtEndRef.current = distance < END_TOLERANCE;
    setIsFarFromEnd(distance > layoutMeasurement.height);
  };

  // The list shrinks when the keyboard opens or the composer grows.
  const keepEndVisible = ({ nativeEvent: { layout } }) => {
    if (isAtEndRef.current && layout.height < heightRef.current) {
      listRef.current.scrollToEnd({ animated: false });
    }
    heightRef.current = layout.height;
  };

  return {
    isFarFromEnd,
    scrollToEnd: () =>
      listRef.current.scrollToEnd({ animated: !isMotionReduced }),
    listProps: {
      ref: listRef,
      onScroll: trackPosition,
      onLayout: keepEndVisible,
    },
  };
};
