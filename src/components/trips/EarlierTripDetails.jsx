import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Banner from "@components/Banner";
import ErrorBanner from "@components/ErrorBanner";
import LoadingIndicator from "@components/LoadingIndicator";
import SkeletonRows from "@components/SkeletonRows";
import { useTheme } from "@hooks/useTheme";
import { useTripDraft } from "@hooks/useTripDraft";
import TripActions from "./TripActions";
import TripDayList from "./TripDayList";

const EarlierTripDetails = ({ draftId }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useTripDraft(draftId);
  const trip = query.data;

  return (
    <View style={[styles.details, { borderColor: colors.border }]}>
      {trip && (
        <>
          <TripDayList trip={trip} />
          {!trip.isProposal && <TripActions trip={trip} />}
        </>
      )}
      {query.isLoading && (
        <LoadingIndicator>
          <SkeletonRows rowCount={3} />
        </LoadingIndicator>
      )}
      {query.isLoadingError && (
        <ErrorBanner error={query.error} onRetry={query.refetch} />
      )}
      {query.isPending && query.isPaused && (
        <Banner tone="warning" message={t("common.offline.noContent")} />
      )}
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
