import { useTranslation } from "react-i18next";
import { useBreakpoint } from "@hooks/useBreakpoint";
import BottomSheet from "./BottomSheet";
import Button from "./Button";
import ErrorBanner from "./ErrorBanner";
import Heading from "./Heading";
import IconTile from "./IconTile";
import ThemedText from "./ThemedText";

/** Asks one question, with a confirming and a cancelling button. */
const ConfirmSheet = ({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  isLoading = false,
  error,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const { isShort } = useBreakpoint();

  return (
    <BottomSheet
      label={title}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            disabled={isConfirmDisabled}
            isLoading={isLoading}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="outline"
            onPress={onClose}
          />
        </>
      }
    >
      {icon && !isShort && (
        <IconTile icon={icon} tone={isDestructive ? "danger" : "info"} />
      )}
      <Heading>{title}</Heading>
      <ThemedText color="textSecondary">{message}</ThemedText>
      {children}
    </BottomSheet>
  );
};

export default ConfirmSheet;
