import EditPlanForm from "@components/plans/EditPlanForm";
import PlanFallbackScreen from "@components/plans/PlanFallbackScreen";
import { usePlan } from "@hooks/usePlans";

const EditPlanScreen = ({ route }) => {
  const planQuery = usePlan(route.params.planId);

  return planQuery.data ? (
    <EditPlanForm plan={planQuery.data} />
  ) : (
    <PlanFallbackScreen query={planQuery} />
  );
};

export default EditPlanScreen;
