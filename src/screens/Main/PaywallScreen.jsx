import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import BackButton from "@components/BackButton";
import Banner from "@components/Banner";
import FullBleedScreen from "@components/FullBleedScreen";
import Heading from "@components/Heading";
import QueryBoundary from "@components/QueryBoundary";
import Companion from "@components/stars/Companion";
import CompanionScene from "@components/stars/CompanionScene";
import TierOffers from "@components/subscriptions/TierOffers";
import ThemedText from "@components/ThemedText";
import { useHasSubscriptions, usePrices } from "@hooks/useBilling";
import { useBreakpoint } from "@hooks/useBreakpoint";

const PaywallScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { isShort, hasLargeText } = useBreakpoint();
  const hasSubscriptions = useHasSubscriptions();
  const pricesQuery = usePrices();
  const limitMessageKey = hasSubscriptions
    ? "subscriptions.limitMessage"
    : "subscriptions.limitMessageWithoutStore";

  return (
    <FullBleedScreen
      title={t("profile.usage.upgrade")}
      hasDarkCover
      coverFraction={isShort || hasLargeText ? 0.22 : 0.36}
      cover={
        <CompanionScene palette="night">
          <Companion stage={5} />
        </CompanionScene>
      }
      leading={
        <BackButton label={t("common.close")} icon={X} variant="onCover" />
      }
    >
      <View style={styles.introduction}>
        <Heading>{t("subscriptions.title")}</Heading>
        <ThemedText color="textSecondary">
          {t(
            route.params?.reason === "limit"
              ? limitMessageKey
              : "subscriptions.message",
          )}
        </ThemedText>
      </View>
      {hasSubscriptions ? (
        <QueryBoundary query={pricesQuery}>
          {(prices) => (
            <TierOffers
              prices={prices}
              onActivated={() => navigation.goBack()}
            />
          )}
        </QueryBoundary>
      ) : (
        <Banner message={t("subscriptions.unavailable")} />
      )}
    </FullBleedScreen>
  );
};

export default PaywallScreen;

const styles = StyleSheet.create({ introduction: { gap: spacing.tight } });
