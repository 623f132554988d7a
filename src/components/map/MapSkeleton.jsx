import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { contentColumn, sizes, spacing } from "@assets/tokens";
import LoadingIndicator from "@components/LoadingIndicator";
import Screen from "@components/Screen";
import Skeleton from "@components/Skeleton";

const MapSkeleton = () => {
  const { t } = useTranslation();

  return (
    <Screen title={t("common.tabs.Map")}>
      <LoadingIndicator style={styles.content}>
        <Skeleton height={sizes.control} radius="full" />
        <Skeleton radius="lg" style={styles.map} />
      </LoadingIndicator>
    </Screen>
  );
};

export default MapSkeleton;

const styles = StyleSheet.create({
  content: { ...contentColumn, flex: 1, paddingBottom: spacing.gutter },
  map: { flex: 1 },
});
