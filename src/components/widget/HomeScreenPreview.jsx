import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import Cover from "@components/Cover";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useTheme } from "@hooks/useTheme";
import MediumWidget from "./MediumWidget";
import SmallWidget from "./SmallWidget";

/** Both widget sizes on a wallpaper, with the content that the real widget has now. */
const HomeScreenPreview = ({
  snapshot: { companion, periods, fallbackItem },
}) => {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { isShort } = useBreakpoint();
  const item = periods[0]?.item ?? fallbackItem;

  return (
    <View
      accessible
      role="img"
      aria-label={t("stars.widget.preview", {
        name: companion.name,
        balance: companion.balanceLabel,
        summary: item.summary,
        title: item.title,
      })}
      style={[styles.homeScreen, !isShort && styles.tall]}
    >
      <Cover
        scene="destination-mountain"
        palette={isDark ? "dusk" : "night"}
        style={StyleSheet.absoluteFill}
      />
      <MediumWidget companion={companion} item={item} />
      <SmallWidget companion={companion} item={item} />
    </View>
  );
};

export default HomeScreenPreview;

const styles = StyleSheet.create({
  homeScreen: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.xl,
    overflow: "hidden",
  },
  tall: { minHeight: 320 },
});
