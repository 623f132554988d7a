import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import { useThemedStyles } from "@hooks/useTheme";

const PageDots = ({ count, activeIndex }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <View
      accessible
      role="img"
      aria-label={t("chat.carouselPosition", {
        number: activeIndex + 1,
        count,
      })}
      style={styles.row}
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === activeIndex && styles.activeDot]}
        />
      ))}
    </View>
  );
};

export default PageDots;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: "row", justifyContent: "center", gap: spacing.tight },
    dot: {
      width: spacing.tight,
      height: spacing.tight,
      borderRadius: radii.full,
      backgroundColor: colors.borderStrong,
    },
    activeDot: { width: 3 * spacing.tight, backgroundColor: colors.text },
  });
