import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import OfflineBanner from "@components/OfflineBanner";
import QueryBoundary from "@components/QueryBoundary";
import Skeleton from "@components/Skeleton";
import { useEsimDestination } from "@hooks/useEsimStore";
import BuyButton from "./BuyButton";
import DestinationCover from "./DestinationCover";
import DestinationHeading from "./DestinationHeading";
import DeviceSupportNote from "./DeviceSupportNote";
import PackageFacts from "./PackageFacts";
import PackageOptions from "./PackageOptions";

const DEFAULT_MIN_DATA_GB = 3;

const findSelectedPackage = (packages, selectedId) =>
  packages.find(({ id }) => id === selectedId) ??
  packages.find(({ dataGb }) => dataGb >= DEFAULT_MIN_DATA_GB) ??
  packages.at(-1);

/** A destination's packages. `renderLayout` receives `{ cover, footer, onRefresh, children }`. */
const DestinationPackages = ({ destinationId, renderLayout, onOpenOrder }) => {
  const { t } = useTranslation();
  const destinationQuery = useEsimDestination(destinationId);
  const [selectedId, setSelectedId] = useState(null);
  const destination = destinationQuery.data;
  const selectedPackage =
    destination && findSelectedPackage(destination.packages, selectedId);

  return renderLayout({
    cover: destination ? (
      <DestinationCover destination={destination} style={styles.cover} />
    ) : (
      <Skeleton style={styles.cover} />
    ),
    footer: selectedPackage && (
      <BuyButton esimPackage={selectedPackage} onOpenOrder={onOpenOrder} />
    ),
    onRefresh: destinationQuery.refetch,
    children: (
      <QueryBoundary
        query={destinationQuery}
        errorTitle={t("esims.packages.loadFailed")}
      >
        {() => (
          <>
            <DestinationHeading destination={destination} />
            <OfflineBanner message={t("esims.store.offline")} />
            <PackageOptions
              packages={destination.packages}
              selectedId={selectedPackage.id}
              onSelect={setSelectedId}
            />
            <DeviceSupportNote />
            <PackageFacts />
          </>
        )}
      </QueryBoundary>
    ),
  });
};

export default DestinationPackages;

const styles = StyleSheet.create({ cover: { flex: 1, borderRadius: 0 } });
