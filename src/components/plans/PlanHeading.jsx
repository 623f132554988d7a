import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@assets/tokens";
import Button from "@components/Button";
import Heading from "@components/Heading";
import QueuedNote from "@components/offline/QueuedNote";
import ThemedText from "@components/ThemedText";
import Touchable from "@components/Touchable";
import { useSharePlanLink } from "@hooks/usePlanSharing";
import { useThemedStyles } from "@hooks/useTheme";
import { formatDateRange } from "@utils/dates";
import { listPlanItems } from "@utils/plans/summaries";
import AvatarStack from "./AvatarStack";
import GuestsSheet from "./GuestsSheet";
import InviteSheet from "./InviteSheet";
import RsvpControl from "./RsvpControl";
import RsvpCounts from "./RsvpCounts";

const PlanHeading = ({ plan }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const shareLink = useSharePlanLink(plan);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const members = [{ name: plan.ownerName, rsvp: "going" }, ...plan.guests];
  const hasMarkedItem = listPlanItems(plan).some((item) => item.isPending);

  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Heading>{plan.title}</Heading>
        <ThemedText variant="bodySmall" color="textSecondary">
          {formatDateRange(plan.startDate, plan.endDate)}
          {plan.guests.length > 0 && <RsvpCounts members={members} />}
        </ThemedText>
        {plan.isPending && !hasMarkedItem && <QueuedNote />}
      </View>
      <View style={styles.row}>
        <Touchable
          aria-label={t("plans.guests.title")}
          onPress={() => setOpenSheet("guests")}
          style={styles.members}
        >
          <AvatarStack
            members={members.filter(({ rsvp }) => rsvp !== "declined")}
            size={34}
          />
          {!plan.isOwner && (
            <ThemedText
              variant="bodySmall"
              color="textSecondary"
              style={styles.ownerName}
            >
              {t("plans.detail.plannedBy", { name: plan.ownerName })}
            </ThemedText>
          )}
        </Touchable>
        {plan.isOwner && (
          <View style={[styles.row, styles.growing]}>
            <Button
              label={t("plans.detail.invite")}
              variant="outline"
              isCompact
              onPress={() => setOpenSheet("invite")}
              style={styles.growing}
            />
            <Button
              label={t("plans.detail.shareLink")}
              variant="secondary"
              isCompact
              disabled={!plan.shareUrl}
              onPress={() => shareLink()}
              style={styles.growing}
            />
          </View>
        )}
      </View>
      {!plan.isOwner && <RsvpControl plan={plan} />}
      {openSheet === "guests" && (
        <GuestsSheet plan={plan} onClose={closeSheet} />
      )}
      {openSheet === "invite" && (
        <InviteSheet plan={plan} onClose={closeSheet} />
      )}
    </View>
  );
};

export default PlanHeading;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    heading: {
      gap: spacing.md,
      paddingBottom: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    titles: { gap: spacing.xxs },
    row: {
      flexDirection: "row",
      flexShrink: 1,
      flexWrap: "wrap",
      gap: spacing.sm,
    },
    growing: { flexGrow: 1 },
    // Takes the spare width, so the buttons grow only on a line of their own.
    members: {
      flexGrow: 100,
      flexDirection: "row",
      flexShrink: 1,
      alignItems: "center",
      gap: spacing.sm,
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
    },
    ownerName: { flexShrink: 1 },
  });
