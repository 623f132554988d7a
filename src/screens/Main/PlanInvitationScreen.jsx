import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import EmptyState from "@components/EmptyState";
import CoverCardSkeleton from "@components/plans/CoverCardSkeleton";
import InvitationForm from "@components/plans/InvitationForm";
import QueryBoundary from "@components/QueryBoundary";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import { useInvitation } from "@hooks/useInvitation";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { displayToast } from "@utils/displayToast";
import { getErrorMessage } from "@utils/getErrorMessage";

const REFUSAL_CODES = ["invitation_not_found", "invitation_used"];

// A guest who opens an unanswered personal link answers again, which merges their two rows.
const needsAnswer = ({ plan, suggestedGuestId }) =>
  !plan.isOwner && (!plan.rsvp || Boolean(suggestedGuestId));

const PlanInvitationScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { token } = route.params;
  const invitationQuery = useInvitation(token);
  const { data: invitation, error } = invitationQuery;
  const joinedPlanId =
    invitation && !needsAnswer(invitation) && invitation.plan.id;

  useEffect(() => {
    if (joinedPlanId) {
      navigation.replace(ROUTE_NAMES.PLAN_DETAIL, { planId: joinedPlanId });
    }
  }, [joinedPlanId, navigation]);

  const openAnsweredPlan = (plan) => {
    navigation.replace(ROUTE_NAMES.PLAN_DETAIL, { planId: plan.id });
    displayToast(t("plans.invitation.answered", { name: plan.ownerName }));
  };

  if (invitation && !joinedPlanId) {
    return (
      <InvitationForm
        key={token}
        token={token}
        invitation={invitation}
        onAnswered={openAnsweredPlan}
      />
    );
  }
  return (
    <Screen hasBackButton>
      <ScrollContent>
        {REFUSAL_CODES.includes(error?.code) ? (
          <EmptyState
            illustration="no-results"
            title={t("plans.invitation.refusedTitle")}
            message={getErrorMessage(error)}
          >
            <Button
              label={t("plans.goToPlans")}
              onPress={() => openTab(navigation, ROUTE_NAMES.PLANS)}
            />
          </EmptyState>
        ) : (
          <QueryBoundary
            query={invitationQuery}
            errorTitle={t("plans.invitation.loadFailed")}
            skeleton={<CoverCardSkeleton />}
          >
            {() => null}
          </QueryBoundary>
        )}
      </ScrollContent>
    </Screen>
  );
};

export default PlanInvitationScreen;
