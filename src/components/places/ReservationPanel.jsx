import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radii, sizes, spacing } from "@assets/tokens";
import Card from "@components/Card";
import IconButton from "@components/IconButton";
import ThemedText from "@components/ThemedText";
import { useContactActions } from "@hooks/useContactActions";

/** Offers the business's phone and website. The app itself makes no reservation. */
const ReservationPanel = ({ place, partySize }) => {
  const { t } = useTranslation();
  const contactActions = useContactActions(place);
  const prompt = partySize
    ? t("places.reserve.party", { partySize })
    : t("places.reserve.anyParty");

  return (
    <Card fill="accentSubtle" style={styles.panel}>
      <ThemedText variant="label" color="textOnAccent" style={styles.text}>
        {contactActions.length > 0 ? prompt : t("places.reserve.noContact")}
      </ThemedText>
      {contactActions.map(({ label, icon, onPress }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          variant="surface"
          onPress={onPress}
        />
      ))}
    </Card>
  );
};

export default ReservationPanel;

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: sizes.control,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: radii.xl,
  },
  text: { flex: 1 },
});
