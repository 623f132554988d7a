import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useCheckIn } from "@hooks/useCheckIn";
import { usePlaceRewards } from "@hooks/usePlaceRewards";
import { getReceiptStatus } from "@utils/receiptStatus";
import CheckInFeedback from "./CheckInFeedback";
import { describeCheckIn } from "./describeCheckIn";
import { EVENT_ICONS } from "./eventIcons";
import PricePrompt from "./PricePrompt";
import ReceiptFeedback from "./ReceiptFeedback";
import ReceiptSheet from "./ReceiptSheet";
import RewardTile from "./RewardTile";

const TONES_BY_RECEIPT_STATUS = {
  none: "warning",
  queued: "info",
  reading: "info",
  inReview: "info",
  approved: "success",
  rejected: "warning",
};

const getLatestReceiptStatus = ({ hasQueuedReceipt, latestReceipt }) => {
  if (hasQueuedReceipt) {
    return "queued";
  }
  return latestReceipt ? getReceiptStatus(latestReceipt) : "none";
};

const PlaceRewards = ({ place, rules }) => {
  const { t } = useTranslation();
  const { hasLargeText } = useBreakpoint();
  const checkIn = useCheckIn(place, rules);
  const rewards = usePlaceRewards(place.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const receiptStatus = getLatestReceiptStatus(rewards);
  const cellStyle = !hasLargeText && styles.cell;

  return (
    <View style={styles.stack}>
      <View style={[styles.stack, !hasLargeText && styles.row]}>
        <View style={cellStyle}>
          <RewardTile
            {...describeCheckIn(checkIn)}
            icon={EVENT_ICONS.visit}
            points={rules.points.visit}
            isBusy={checkIn.isPending}
            onPress={checkIn.submit}
          />
        </View>
        <View style={cellStyle}>
          <RewardTile
            title={t("stars.receipts.upload")}
            message={t(`stars.receipts.tileMessages.${receiptStatus}`)}
            tone={TONES_BY_RECEIPT_STATUS[receiptStatus]}
            icon={EVENT_ICONS.receipt}
            points={rules.points.receipt}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      </View>
      <CheckInFeedback checkIn={checkIn} />
      {isSheetOpen ? (
        <ReceiptSheet
          place={place}
          points={rules.points.receipt}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : (
        <ReceiptFeedback
          status={receiptStatus}
          rejectionReason={rewards.latestReceipt?.rejectionReason}
        />
      )}
      <PricePrompt place={place} />
    </View>
  );
};

export default PlaceRewards;

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: "row" },
  cell: { flex: 1 },
});
