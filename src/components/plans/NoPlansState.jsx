import { useNavigation } from "@react-navigation/native";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import ButtonRow from "@components/ButtonRow";
import EmptyState from "@components/EmptyState";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";

const NoPlansState = ({ title, hasNewPlanButton = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration="empty-plans"
      title={title}
      message={t("today.empty.message")}
    >
      <ButtonRow>
        <Button
          label={t(
            hasNewPlanButton ? "today.empty.chat" : "plans.list.planInChat",
          )}
          icon={MessageCircle}
          onPress={() => openTab(navigation, ROUTE_NAMES.CHAT)}
        />
        {hasNewPlanButton && (
          <Button
            label={t("plans.newPlan")}
            icon={Plus}
            variant="outline"
            onPress={() => navigation.navigate(ROUTE_NAMES.PLAN_FORM)}
          />
        )}
      </ButtonRow>
    </EmptyState>
  );
};

export default NoPlansState;
