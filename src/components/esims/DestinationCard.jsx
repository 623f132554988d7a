import { millisecondsInHour } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Badge from "@components/Badge";
import Card from "@components/Card";
import CountryFlag from "@components/CountryFlag";
import ThemedText from "@components/ThemedText";
import { useNow } from "@hooks/useNow";
import { useTheme } from "@hooks/useTheme";
import { formatCalendarDate, toCalendarDate } from "@utils/dates";
import DestinationCover from "./DestinationCover";

const DestinationCard = ({ destination, isSelected, onOpen }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const nowMs = useNow(millisecondsInHour);
  const { id, name, countryCode, arrivalDate, lowestPrice } = destination;
  const isUpcoming =
    arrivalDate !== null && arrivalDate > toCalendarDate(nowMs);

  return (
    <Card
      aria-selected={isSelected}
      onPress={() => onOpen(id)}
      style={[styles.card, isSelected && { borderColor: colors.primary }]}
    >
      <DestinationCover destination={destination} style={styles.cover}>
        {isUpcoming && (
          <Badge
            tone="onCover"
            label={formatCalendarDate(arrivalDate, "d MMM")}
          />
        )}
      </DestinationCover>
      <View style={styles.text}>
        <View style={styles.name}>
          <CountryFlag countryCode={countryCode} width={21} />
          <ThemedText variant="bodyStrong">{name}</ThemedText>
        </View>
        <ThemedText variant="bodySmall" color="textSecondary">
          {t("esims.store.fromPrice", { price: lowestPrice.text })}
        </ThemedText>
      </View>
    </Card>
  );
};

export default DestinationCard;

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: 156, maxWidth: 400 },
  cover: { alignItems: "flex-start", height: 120, padding: spacing.sm },
  text: { padding: spacing.md },
  name: { flexDirection: "row", alignItems: "center", gap: spacing.tight },
});
