import { useTranslation } from "react-i18next";
import EmptyState from "@components/EmptyState";
import QueryBoundary from "@components/QueryBoundary";
import CoverCardSkeleton from "./CoverCardSkeleton";

/** A `QueryBoundary` for `usePlan`, with a state for a Plan that is gone. */
const PlanBoundary = ({ query, children }) => {
  const { t } = useTranslation();

  return (
    <QueryBoundary
      query={query}
      errorTitle={t("plans.detail.loadFailed")}
      skeleton={<CoverCardSkeleton rowCount={4} />}
    >
      {(plan) =>
        plan ? (
          children(plan)
        ) : (
          <EmptyState
            illustration="no-results"
            title={t("plans.detail.goneTitle")}
            message={t("plans.detail.goneMessage")}
          />
        )
      }
    </QueryBoundary>
  );
};

export default PlanBoundary;
