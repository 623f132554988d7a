import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import EmptyState from "@components/EmptyState";
import QueryBoundary from "@components/QueryBoundary";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";
import CoverCardSkeleton from "./CoverCardSkeleton";

/** A `QueryBoundary` for `usePlan`, with a state for a Plan that is gone. */
const PlanBoundary = ({ query, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
          >
            <Button
              label={t("plans.goToPlans")}
              onPress={() => openTab(navigation, ROUTE_NAMES.PLANS)}
            />
          </EmptyState>
        )
      }
    </QueryBoundary>
  );
};

export default PlanBoundary;
