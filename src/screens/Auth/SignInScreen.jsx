import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import Button from "@components/Button";
import Cover from "@components/Cover";
import FullBleedScreen from "@components/FullBleedScreen";
import Heading from "@components/Heading";
import Illustration from "@components/Illustration";
import ThemedText from "@components/ThemedText";
import { ROUTE_NAMES } from "@navigation/routeNames";

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <FullBleedScreen
      coverFraction={0.42}
      cover={
        <Cover scene="destination-coast" palette="dawn" style={styles.cover} />
      }
    >
      <View style={styles.brand}>
        <View style={styles.appIcon}>
          <Illustration name="app-icon" width={32} />
        </View>
        <ThemedText variant="title3">{t("common.appName")}</ThemedText>
      </View>
      <Heading variant="display">{t("auth.headline")}</Heading>
      <ThemedText color="textSecondary">{t("auth.tagline")}</ThemedText>
      <View style={styles.actions}>
        <Button
          label={t("auth.continueWithEmail")}
          icon={Mail}
          onPress={() => navigation.navigate(ROUTE_NAMES.EMAIL_SIGN_IN)}
        />
        <ThemedText variant="caption" color="textSecondary" align="center">
          {t("auth.privacyPromise")}
        </ThemedText>
      </View>
    </FullBleedScreen>
  );
};

export default SignInScreen;

const styles = StyleSheet.create({
  cover: { flex: 1 },
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  appIcon: { borderRadius: radii.xs, overflow: "hidden" },
  actions: { gap: spacing.md, marginTop: "auto" },
});
