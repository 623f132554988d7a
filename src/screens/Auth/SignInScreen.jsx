import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { radii, spacing } from "@assets/tokens";
import SignInCover from "@components/auth/SignInCover";
import SignInMethods from "@components/auth/SignInMethods";
import Banner from "@components/Banner";
import FullBleedScreen from "@components/FullBleedScreen";
import Heading from "@components/Heading";
import Illustration from "@components/Illustration";
import LegalLinks from "@components/legal/LegalLinks";
import ThemedText from "@components/ThemedText";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useBreakpoint } from "@hooks/useBreakpoint";

const SignInScreen = () => {
  const { t } = useTranslation();
  const { isShort, isNarrow, isLandscapePhone, hasLargeText } = useBreakpoint();
  const hasRoomForTagline = !isNarrow && !isLandscapePhone;
  const signOutReason = useSelector((state) => state.session.signOutReason);
  const notice = signOutReason && t(`auth.signOutReasons.${signOutReason}`);

  useAnnouncement(notice);

  return (
    <FullBleedScreen
      coverFraction={isShort || hasLargeText ? 0.22 : 0.38}
      cover={<SignInCover />}
    >
      <View style={styles.brand}>
        <View style={styles.appIcon}>
          <Illustration name="app-icon" width={32} />
        </View>
        <ThemedText variant="title3">{t("common.appName")}</ThemedText>
      </View>
      <Heading variant="display">{t("auth.headline")}</Heading>
      {notice && <Banner message={notice} />}
      {!notice && hasRoomForTagline && (
        <ThemedText color="textSecondary">{t("auth.tagline")}</ThemedText>
      )}
      <View style={styles.actions}>
        <SignInMethods />
        <View>
          <ThemedText variant="caption" color="textSecondary" align="center">
            {t("auth.privacyPromise")}
          </ThemedText>
          <LegalLinks />
        </View>
      </View>
    </FullBleedScreen>
  );
};

export default SignInScreen;

const styles = StyleSheet.create({
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  appIcon: { borderRadius: radii.xs, overflow: "hidden" },
  actions: { gap: spacing.md, marginTop: "auto" },
});
