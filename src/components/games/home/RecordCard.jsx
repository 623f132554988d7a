import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Card from "@components/Card";
import ListItem from "@components/ListItem";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import GameThumbnail from "./GameThumbnail";

const FIELDS_BY_LABEL = {
  played: "playedCount",
  won: "wonCount",
  streak: "currentStreak",
  bestStreak: "bestStreak",
};

const RecordCard = ({ record }) => {
  const { t } = useTranslation();
  const { hasLargeText } = useBreakpoint();

  return (
    <Card style={styles.card}>
      <ListItem
        title={t(`games.names.${record.game}`)}
        leading={<GameThumbnail game={record.game} />}
      />
      <View style={styles.figures}>
        {Object.entries(FIELDS_BY_LABEL).map(([label, field]) => (
          <View
            key={field}
            accessible
            aria-label={`${t(`games.home.${label}`)}: ${record[field]}`}
            style={[styles.figure, hasLargeText && styles.halfRowFigure]}
          >
            <ThemedText variant="title2">{record[field]}</ThemedText>
            <ThemedText variant="caption" color="textSecondary">
              {t(`games.home.${label}`)}
            </ThemedText>
          </View>
        ))}
      </View>
    </Card>
  );
};

export default RecordCard;

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg, paddingTop: spacing.sm },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  figure: { flexGrow: 1 },
  halfRowFigure: { flexBasis: "40%" },
});
