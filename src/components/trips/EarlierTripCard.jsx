import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import Card from "@components/Card";
import CoverThumbnail from "@components/CoverThumbnail";
import { joinFacts } from "@utils/placeText";
import { getDestinationScene } from "@utils/scenes";
import EarlierTripDetails from "./EarlierTripDetails";
import ExpandableRow, { THUMBNAIL_SIZE } from "./ExpandableRow";

/** A superseded version, collapsed to one row. Its days load when it is opened. */
const EarlierTripCard = ({ trip }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card style={styles.card}>
      <ExpandableRow
        thumbnail={
          <CoverThumbnail
            scene={getDestinationScene(trip.city)}
            size={THUMBNAIL_SIZE}
          />
        }
        title={trip.title}
        subtitle={joinFacts([
          t("trips.status.superseded"),
          t("trips.stopCount", { count: trip.stopCount }),
        ])}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <EarlierTripDetails draftId={trip.id} />}
    </Card>
  );
};

export default EarlierTripCard;

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
