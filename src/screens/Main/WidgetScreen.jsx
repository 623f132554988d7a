import Mic from "lucide-react-native/icons/mic";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import IconTile from "@components/IconTile";
import ListItem from "@components/ListItem";
import QueryBoundary from "@components/QueryBoundary";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import ThemedText from "@components/ThemedText";
import HomeScreenPreview from "@components/widget/HomeScreenPreview";
import WidgetSteps from "@components/widget/WidgetSteps";
import { useServices } from "@hooks/useServices";
import { useWidgetSnapshot } from "@hooks/useWidgetSnapshot";
import { displayToast } from "@utils/displayToast";

const WidgetScreen = () => {
  const { t } = useTranslation();
  const { widget } = useServices();
  const snapshotQuery = useWidgetSnapshot();
  const { platform } = widget;

  const requestPin = async () => {
    if (!(await widget.requestPin())) {
      displayToast(t("stars.widget.pinUnsupported"), { tone: "info" });
    }
  };

  return (
    <Screen hasBackButton title={t("stars.widget.title")}>
      <ScrollContent>
        <QueryBoundary query={snapshotQuery}>
          {(snapshot) => <HomeScreenPreview snapshot={snapshot} />}
        </QueryBoundary>
        {platform === "android" && (
          <Button
            label={t("stars.widget.pin")}
            icon={Plus}
            onPress={requestPin}
          />
        )}
        <ThemedText color="textSecondary">
          {t("stars.widget.message")}
        </ThemedText>
        <WidgetSteps platform={platform} />
        <ListItem
          title={t(`stars.widget.${platform}.shortcutTitle`)}
          subtitle={t(`stars.widget.${platform}.shortcutMessage`)}
          leading={<IconTile icon={Mic} />}
        />
      </ScrollContent>
    </Screen>
  );
};

export default WidgetScreen;
