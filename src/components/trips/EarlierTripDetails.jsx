import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import QueryBoundary from "@components/QueryBoundary";
import SkeletonRows from "@components/SkeletonRows";
import { useTheme } from "@hooks/useTheme";
import { useTripDraft } from "@hooks/useTripDraft";
import TripActions from "./TripActions";
import TripDayList from "./TripDayList";

const EarlierTripDetails = ({ draftId }) => {
  const { colors } = useTheme();
  const query = useTripDraft(draftId);

  return (
    <View style={[styles.details, { borderColor: colors.border }]}>
      <QueryBoundary
        isCompact
        query={query}
        skeleton={<SkeletonRows rowCount={3} />}
      >
        {(trip) => (
          <>
            <TripDayList trip={trip} />
            {!trip.isProposal && <TripActions trip={trip} />}
          </>
        )}
      </QueryBoundary>
    </View>
  );
};

export default EarlierTripDetails;

const styles = StyleSheet.create({
  details: {
    gap: spacing.md,
    marginTop: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
});
