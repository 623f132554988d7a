import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Banner from "@components/Banner";
import Button from "@components/Button";
import ThemedText from "@components/ThemedText";
import { useEsimCapabilities } from "@hooks/useEsimCapabilities";
import { useServices } from "@hooks/useServices";
import { useThemedStyles } from "@hooks/useTheme";

const SystemInstall = ({ activationCode, isRepeat, onOpened }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { esimInstaller } = useServices();
  const { support, canOpenInstaller } = useEsimCapabilities();
  const [hasFailed, setHasFailed] = useState(false);

  const openInstaller = () =>
    esimInstaller
      .openInstaller(activationCode)
      .then(onOpened, () => setHasFailed(true));

  if (support === "unsupported") {
    return <Banner message={t("esims.install.otherDevice")} />;
  }
  if (!canOpenInstaller || hasFailed) {
    return <Banner message={t("esims.install.manualOnly")} />;
  }
  return (
    <>
      <Button
        label={t(isRepeat ? "esims.install.openAgain" : "esims.install.open")}
        icon={Download}
        variant={isRepeat ? "outline" : "primary"}
        onPress={openInstaller}
      />
      <View style={styles.divider}>
        <View style={styles.line} />
        <ThemedText
          variant="bodySmall"
          color="textSecondary"
          align="center"
          style={styles.label}
        >
          {t("esims.install.alternative")}
        </ThemedText>
        <View style={styles.line} />
      </View>
    </>
  );
};

export default SystemInstall;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    divider: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    line: { flex: 1, height: 1, backgroundColor: colors.border },
    label: { flexShrink: 1 },
  });
