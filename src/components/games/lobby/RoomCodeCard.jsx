import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fixedColors } from "@assets/colors";
import { radii, spacing } from "@assets/tokens";
import Button from "@components/Button";
import Card from "@components/Card";
import ThemedText from "@components/ThemedText";
import { useConfig } from "@hooks/useConfig";
import { useCopyText } from "@hooks/useCopyText";
import { useServices } from "@hooks/useServices";
import { buildRoomUrl } from "@utils/games/rooms";

const RoomCodeCard = ({ game, code }) => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const copyText = useCopyText();
  const config = useConfig().data;
  const characters = [...code];

  const shareRoom = () =>
    sharing.shareLink({
      message: t("games.lobby.shareMessage", {
        game: t(`games.names.${game}`),
        code,
      }),
      url: config && buildRoomUrl(config.publicUrl, code),
    });

  return (
    <Card fill="accent" style={styles.card}>
      <ThemedText variant="label" color="textOnAccent" align="center">
        {t("games.lobby.codeTitle")}
      </ThemedText>
      <View
        accessible
        role="img"
        aria-label={t("games.lobby.codeLabel", { code: characters.join(" ") })}
        style={styles.code}
      >
        {characters.map((character, index) => (
          <View key={index} style={styles.tile}>
            <ThemedText variant="title1" color="black" allowFontScaling={false}>
              {character}
            </ThemedText>
          </View>
        ))}
      </View>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="surface"
          label={t("common.copy")}
          icon={Copy}
          onPress={() => copyText(code)}
          style={styles.action}
        />
        <Button
          isCompact
          variant="surface"
          label={t("common.share")}
          icon={Share}
          onPress={shareRoom}
          style={styles.action}
        />
      </View>
    </Card>
  );
};

export default RoomCodeCard;

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.gutter, borderRadius: radii.xl },
  code: { flexDirection: "row", justifyContent: "center", gap: spacing.tight },
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    maxWidth: 56,
    height: 60,
    borderRadius: radii.sm,
    backgroundColor: fixedColors.tileFace,
    boxShadow: `0 3px 0 ${fixedColors.tileEdge}`,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
