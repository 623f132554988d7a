import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectPalette } from "@assets/illustrations";
import { spacing } from "@assets/tokens";
import BackButton from "@components/BackButton";
import Button from "@components/Button";
import ButtonRow from "@components/ButtonRow";
import ErrorBanner from "@components/ErrorBanner";
import Field from "@components/Field";
import FullBleedScreen from "@components/FullBleedScreen";
import Heading from "@components/Heading";
import OptionRow from "@components/OptionRow";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useInvitationAnswer } from "@hooks/useInvitation";
import { useProfile } from "@hooks/useProfile";
import { joinFacts } from "@utils/placeText";
import { formatPlanFacts } from "@utils/plans/planText";
import AvatarStack from "./AvatarStack";
import PlanCover from "./PlanCover";

const InvitationForm = ({ token, invitation, onAnswered }) => {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const { plan, invitees, suggestedGuestId } = invitation;
  const [guestId, setGuestId] = useState(null);
  const answer = useInvitationAnswer(token);
  const { isShort, hasLargeText } = useBreakpoint();
  const standardCoverFraction = invitees.length > 0 ? 0.3 : 0.42;

  const getAnswerProps = (rsvp) => ({
    isLoading: answer.isPending && answer.variables.rsvp === rsvp,
    onPress: () => answer.mutate({ rsvp, guestId }, { onSuccess: onAnswered }),
  });

  const footer = (
    <>
      <ErrorBanner error={answer.error} />
      <Button
        label={t("plans.invitation.going")}
        icon={Check}
        {...getAnswerProps("going")}
      />
      <ButtonRow>
        <Button
          label={t("plans.rsvp.maybe")}
          variant="outline"
          {...getAnswerProps("maybe")}
        />
        <Button
          label={t("plans.rsvp.declined")}
          variant="outline"
          {...getAnswerProps("declined")}
        />
      </ButtonRow>
    </>
  );
  const identities = [
    {
      id: null,
      name: t("plans.invitation.someoneElse", { name: displayName }),
    },
    ...invitees,
  ];

  return (
    <FullBleedScreen
      cover={<PlanCover plan={plan} style={styles.cover} />}
      hasDarkCover={selectPalette(plan.id) === "night"}
      leading={<BackButton variant="onCover" />}
      coverFraction={isShort || hasLargeText ? 0.22 : standardCoverFraction}
      footer={footer}
    >
      <View style={styles.titles}>
        <View style={styles.sender}>
          <AvatarStack
            members={[plan.ownerName, ...plan.guestNames].map((name) => ({
              name,
            }))}
          />
          <ThemedText variant="label" style={styles.senderName}>
            {t("plans.invitation.from", { name: plan.ownerName })}
          </ThemedText>
        </View>
        <Heading>{plan.title}</Heading>
        <ThemedText color="textSecondary">
          {joinFacts([plan.city?.name, formatPlanFacts(plan)])}
        </ThemedText>
      </View>
      <ThemedText>{t("plans.invitation.explanation")}</ThemedText>
      {invitees.length > 0 && !suggestedGuestId && (
        <Field label={t("plans.invitation.whoAreYou")}>
          {identities.map(({ id, name }) => (
            <OptionRow
              key={String(id)}
              title={name}
              isSelected={id === guestId}
              onPress={() => setGuestId(id)}
            />
          ))}
        </Field>
      )}
    </FullBleedScreen>
  );
};

export default InvitationForm;

const styles = StyleSheet.create({
  cover: { flex: 1 },
  titles: { gap: spacing.xs },
  sender: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  senderName: { flex: 1 },
});
