import { useRef } from "react";
import { ScrollView, TextInput } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { spacing } from "@assets/tokens";

/** Keeps the focused field in view when the keyboard shrinks the sheet, which iOS does not do. */
const SheetScrollView = (scrollProps) => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  const revealFocusedField = ({ nativeEvent: { layout } }) => {
    const scrollToField = (left, top, width, height) =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, top + height + spacing.sm - layout.height),
        animated: false,
      });
    if (KeyboardController.isVisible()) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        scrollToField,
      );
    }
  };

  return (
    <ScrollView
      ref={scrollRef}
      innerViewRef={contentRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      {...scrollProps}
    />
  );
};

export default SheetScrollView;
