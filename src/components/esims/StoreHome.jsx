import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import BottomSheet from "@components/BottomSheet";
import OfflineBanner from "@components/OfflineBanner";
import QueryBoundary from "@components/QueryBoundary";
import ScrollContent from "@components/ScrollContent";
import SectionHeader from "@components/SectionHeader";
import Skeleton from "@components/Skeleton";
import SkeletonRows from "@components/SkeletonRows";
import TextLink from "@components/TextLink";
import { useEsimStore } from "@hooks/useEsimStore";
import DestinationCard from "./DestinationCard";
import DestinationResults from "./DestinationResults";
import DestinationRow from "./DestinationRow";

const SKELETON = (
  <>
    <Skeleton width="45%" height={20} />
    <Skeleton height={186} radius="lg" />
    <SkeletonRows rowCount={5} />
  </>
);

const StoreHome = ({ selectedId, onOpenDestination }) => {
  const { t } = useTranslation();
  const storeQuery = useEsimStore();
  const [isListingAll, setIsListingAll] = useState(false);

  const openFromSheet = (destinationId) => {
    setIsListingAll(false);
    onOpenDestination(destinationId);
  };

  const renderItems = (Item, destinations) =>
    destinations.map((destination) => (
      <Item
        key={destination.id}
        destination={destination}
        isSelected={destination.id === selectedId}
        onOpen={onOpenDestination}
      />
    ));

  const renderSection = ([name, destinations], index) => (
    <View key={name}>
      <SectionHeader
        title={t(`esims.store.${name}`)}
        trailing={
          name === "popular" && (
            <TextLink
              label={t("common.seeAll")}
              onPress={() => setIsListingAll(true)}
            />
          )
        }
      />
      {index === 0 ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.carousel}
          contentContainerStyle={styles.cards}
        >
          {renderItems(DestinationCard, destinations)}
        </ScrollView>
      ) : (
        renderItems(DestinationRow, destinations)
      )}
    </View>
  );

  const renderStore = ({ planned, popular, regions, destinationCount }) => (
    <>
      <OfflineBanner message={t("esims.store.offline")} />
      {Object.entries({ planned, popular, regions })
        .filter(
          ([name, destinations]) =>
            name === "popular" || destinations.length > 0,
        )
        .map(renderSection)}
      {isListingAll && (
        <BottomSheet
          title={t("esims.store.all")}
          subtitle={t("esims.store.destinationCount", {
            count: destinationCount,
          })}
          isFullHeight
          onClose={() => setIsListingAll(false)}
        >
          <DestinationResults query="" onOpen={openFromSheet} />
        </BottomSheet>
      )}
    </>
  );

  return (
    <ScrollContent onRefresh={storeQuery.refetch}>
      <QueryBoundary
        query={storeQuery}
        errorTitle={t("esims.store.loadFailed")}
        offlineMessage={t("esims.store.offline")}
        skeleton={SKELETON}
        fallbackStyle={styles.fallback}
      >
        {renderStore}
      </QueryBoundary>
    </ScrollContent>
  );
};

export default StoreHome;

const styles = StyleSheet.create({
  fallback: { marginTop: spacing.md },
  carousel: { marginHorizontal: -spacing.gutter },
  cards: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
});
