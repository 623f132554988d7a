import { useQueryClient } from "@tanstack/react-query";
import { format } from "date-fns/format";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { QUERY_KEYS } from "@api/queryKeys";
import { sizes } from "@assets/tokens";
import AccountButton from "@components/AccountButton";
import TodayEsimCard from "@components/esims/TodayEsimCard";
import SyncBanners from "@components/offline/SyncBanners";
import NoPlansState from "@components/plans/NoPlansState";
import QueryBoundary from "@components/QueryBoundary";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import StarsPill from "@components/stars/StarsPill";
import Agenda from "@components/today/Agenda";
import TodaySkeleton from "@components/today/TodaySkeleton";
import { useAgenda } from "@hooks/useAgenda";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useNow } from "@hooks/useNow";
import { useProfile } from "@hooks/useProfile";

const CLOCK_INTERVAL_MS = 15_000;
const SECONDARY_QUERY_KEYS = [
  QUERY_KEYS.profile,
  QUERY_KEYS.position,
  QUERY_KEYS.stars,
  QUERY_KEYS.esimOrders,
];

const TodayScreen = () => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { displayName } = useProfile();
  const { isTablet, isShort, hasTwoPanes, hasLargeText } = useBreakpoint();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const agendaQuery = useAgenda(nowMs);

  const refreshToday = () => {
    SECONDARY_QUERY_KEYS.forEach((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    );
    return agendaQuery.refetch();
  };

  const renderAgenda = (agenda) =>
    agenda.plans.length > 0 ||
    agenda.mainEntry ||
    agenda.nextEntries.length > 0 ? (
      <Agenda agenda={agenda} nowMs={nowMs}>
        <TodayEsimCard />
      </Agenda>
    ) : (
      <>
        <NoPlansState title={t("today.empty.title")} hasNewPlanButton />
        <TodayEsimCard />
      </>
    );

  return (
    <Screen
      title={t("today.greeting", { name: displayName })}
      overline={format(nowMs, hasLargeText ? "EEE d MMM" : "EEEE d MMMM")}
      headerStyle={hasTwoPanes && styles.wide}
      trailing={
        <>
          <StarsPill />
          {(!isTablet || isShort) && <AccountButton />}
        </>
      }
    >
      <ScrollContent
        onRefresh={refreshToday}
        style={hasTwoPanes && styles.wide}
      >
        <SyncBanners />
        <QueryBoundary
          query={agendaQuery}
          errorTitle={t("today.loadFailed")}
          skeleton={<TodaySkeleton />}
        >
          {renderAgenda}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
};

export default TodayScreen;

const styles = StyleSheet.create({
  wide: { maxWidth: sizes.maxTwoColumnWidth },
});
