import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import ToastMessage from "./ToastMessage";

// Clears the tab bar, and a footer button on screens without one.
const BOTTOM_OFFSET = 88;

const TOAST_RENDERERS = {
  message: ({ isVisible, text1, props, hide }) =>
    isVisible && <ToastMessage message={text1} onHide={hide} {...props} />,
};

const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={TOAST_RENDERERS}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
};

export default ToastHost;
