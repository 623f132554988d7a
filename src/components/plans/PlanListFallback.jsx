import { useTranslation } from "react-i18next";
import EmptyState from "@components/EmptyState";
import SyncBanners from "@components/offline/SyncBanners";
import QueryBoundary from "@components/QueryBoundary";
import ScrollContent from "@components/ScrollContent";
import CoverCardSkeleton from "./CoverCardSkeleton";
import NoPlansState from "./NoPlansState";

/** The loading, offline, error or empty state of a `usePlanList` query that has no Plans. */
const PlanListFallback = ({ query, period }) => {
  const { t } = useTranslation();

  const skeleton = (
    <>
      <CoverCardSkeleton />
      <CoverCardSkeleton />
    </>
  );

  const renderEmptyState = () => (
    <>
      <SyncBanners />
      {period === "upcoming" ? (
        <NoPlansState title={t("plans.list.noUpcomingTitle")} />
      ) : (
        <EmptyState
          illustration="empty-plans"
          title={t("plans.list.noPastTitle")}
          message={t("plans.list.noPastMessage")}
        />
      )}
    </>
  );

  return (
    <ScrollContent onRefresh={query.refetch}>
      <QueryBoundary
        query={query}
        errorTitle={t("plans.list.loadFailed")}
        skeleton={skeleton}
      >
        {renderEmptyState}
      </QueryBoundary>
    </ScrollContent>
  );
};

export default PlanListFallback;
