import Stamp from "lucide-react-native/icons/stamp";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Banner from "@components/Banner";
import SectionHeader from "@components/SectionHeader";
import ThemedText from "@components/ThemedText";
import PassportStamp from "./PassportStamp";

const Passport = ({ stamps }) => {
  const { t } = useTranslation();
  const hasStamps = stamps.length > 0;

  return (
    <View>
      <SectionHeader
        title={t("stars.passport.title")}
        trailing={
          hasStamps && (
            <ThemedText variant="bodySmall" color="textSecondary">
              {t("stars.passport.cityCount", { count: stamps.length })}
            </ThemedText>
          )
        }
      />
      {hasStamps ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.stamps}
        >
          {stamps.map((stamp, index) => (
            <PassportStamp
              key={stamp.city.id}
              stamp={stamp}
              number={stamps.length - 1 - index}
            />
          ))}
        </ScrollView>
      ) : (
        <Banner
          icon={Stamp}
          title={t("stars.passport.emptyTitle")}
          message={t("stars.passport.emptyMessage")}
        />
      )}
    </View>
  );
};

export default Passport;

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.gutter },
  stamps: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
});
