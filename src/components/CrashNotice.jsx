import { useTranslation } from "react-i18next";
import Button from "./Button";
import EmptyState from "./EmptyState";
import Screen from "./Screen";
import ScrollContent from "./ScrollContent";

const CrashNotice = ({ onRestart }) => {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          illustration="error"
          title={t("common.crash.title")}
          message={t("common.crash.message")}
        >
          <Button label={t("common.crash.restart")} onPress={onRestart} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
};

export default CrashNotice;
