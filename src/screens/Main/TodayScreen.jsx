import { format } from "date-fns/format";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import AccountButton from "@components/AccountButton";
import TodayEsimCard from "@components/esims/TodayEsimCard";
import SyncBanners from "@components/offline/SyncBanners";
import CoverCardSkeleton from "@components/plans/CoverCardSkeleton";
import NoPlansState from "@components/plans/NoPlansState";
import QueryBoundary from "@components/QueryBoundary";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import StarsPill from "@components/stars/StarsPill";
import Agenda from "@components/today/Agenda";
import { useAgenda } from "@hooks/useAgenda";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useNow } from "@hooks/useNow";
import { useProfile } from "@hooks/useProfile";

const CLOCK_INTERVAL_MS = 15_000;

const TodayScreen = () => {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const { isTablet, hasTwoPanes } = useBreakpoint();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const agendaQuery = useAgenda(nowMs);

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
      overline={format(nowMs, "EEEE d MMMM")}
      headerStyle={hasTwoPanes && styles.wide}
      trailing={
        <>
          <StarsPill />
          {!isTablet && <AccountButton />}
        </>
      }
    >
      <ScrollContent
        onRefresh={agendaQuery.refetch}
        style={hasTwoPanes && styles.wide}
      >
        <SyncBanners />
        <QueryBoundary
          query={agendaQuery}
          errorTitle={t("today.loadFailed")}
          skeleton={<CoverCardSkeleton rowCount={3} />}
        >
          {renderAgenda}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
};

export default TodayScreen;

const styles = StyleSheet.create({ wide: { maxWidth: 1080 } });
