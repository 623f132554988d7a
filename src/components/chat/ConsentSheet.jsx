import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import ConfirmSheet from "@components/ConfirmSheet";
import FirstLineIcon from "@components/FirstLineIcon";
import ThemedText from "@components/ThemedText";
import { useGrantConsent } from "@hooks/useConsents";

/** Asks for and stores consent for `recipient`. `facts` is a list of `{ icon, text }`. */
const ConsentSheet = ({
  recipient,
  facts,
  onGranted,
  children,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const grant = useGrantConsent();
  const revocationFact = { icon: Undo2, text: t("chat.consent.revocable") };

  return (
    <ConfirmSheet
      confirmLabel={t("chat.consent.allow")}
      isLoading={grant.isPending}
      error={grant.error}
      onConfirm={() => grant.mutate(recipient, { onSuccess: onGranted })}
      {...sheetProps}
    >
      {children}
      {[...facts, revocationFact].map(({ icon, text }) => (
        <View key={text} style={styles.fact}>
          <FirstLineIcon source={icon} color="link" />
          <ThemedText variant="bodySmall" style={styles.factText}>
            {text}
          </ThemedText>
        </View>
      ))}
    </ConfirmSheet>
  );
};

export default ConsentSheet;

const styles = StyleSheet.create({
  fact: { flexDirection: "row", gap: spacing.md },
  factText: { flex: 1 },
});
