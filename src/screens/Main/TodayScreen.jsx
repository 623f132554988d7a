import { format } from "date-fns/format";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import AccountButton from "@components/AccountButton";
import Button from "@components/Button";
import ButtonRow from "@components/ButtonRow";
import EmptyState from "@components/EmptyState";
import OfflineBanner from "@components/OfflineBanner";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import { useProfile } from "@hooks/useProfile";
import { ROUTE_NAMES } from "@navigation/routeNames";

const TodayScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { displayName } = useProfile();

  return (
    <Screen
      title={t("today.greeting", { name: displayName })}
      overline={format(new Date(), "EEEE d MMMM")}
      trailing={<AccountButton />}
    >
      <ScrollContent>
        <OfflineBanner />
        <EmptyState
          illustration="empty-plans"
          title={t("today.empty.title")}
          message={t("today.empty.message")}
        >
          <ButtonRow>
            <Button
              label={t("today.empty.chat")}
              icon={MessageCircle}
              onPress={() => navigation.navigate(ROUTE_NAMES.CHAT)}
            />
            <Button
              label={t("today.empty.newPlan")}
              icon={Plus}
              variant="outline"
              onPress={() => navigation.navigate(ROUTE_NAMES.PLAN_FORM)}
            />
          </ButtonRow>
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
};

export default TodayScreen;
