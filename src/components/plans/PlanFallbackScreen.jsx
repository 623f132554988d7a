import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import PlanBoundary from "./PlanBoundary";

/** The loading, offline, error or deleted state of a `usePlan` query that has no Plan. */
const PlanFallbackScreen = ({ query }) => (
  <Screen hasBackButton>
    <ScrollContent>
      <PlanBoundary query={query} />
    </ScrollContent>
  </Screen>
);

export default PlanFallbackScreen;
