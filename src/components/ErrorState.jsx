import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { getErrorMessage } from "@utils/getErrorMessage";
import Button from "./Button";
import EmptyState from "./EmptyState";

const ErrorState = ({ title, error, onRetry, style }) => {
  const { t } = useTranslation();

  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      illustration="error"
      title={title ?? t("common.loadFailed")}
      message={message}
      style={style}
    >
      <Button
        label={t("common.tryAgain")}
        icon={RotateCw}
        onPress={() => onRetry()}
        style={styles.button}
      />
    </EmptyState>
  );
};

export default ErrorState;

const styles = StyleSheet.create({ button: { alignSelf: "center" } });
