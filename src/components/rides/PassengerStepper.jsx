import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import IconButton from "@components/IconButton";
import ThemedText from "@components/ThemedText";
import inputLimits from "@generated/inputLimits.json";
import { announceText } from "@utils/announceText";

const { minimum, maximum } = inputLimits.RideUpdate.passengerCount;

const PassengerStepper = ({ count, onChange }) => {
  const { t } = useTranslation();

  const changeCount = (nextCount) => {
    onChange(nextCount);
    announceText(t("rides.passengers", { count: nextCount }));
  };

  return (
    <View style={styles.row}>
      <ThemedText variant="bodyStrong" style={styles.count}>
        {t("rides.passengers", { count })}
      </ThemedText>
      <IconButton
        label={t("rides.change.removePassenger")}
        icon={Minus}
        disabled={count <= minimum}
        onPress={() => changeCount(count - 1)}
      />
      <IconButton
        label={t("rides.change.addPassenger")}
        icon={Plus}
        disabled={count >= maximum}
        onPress={() => changeCount(count + 1)}
      />
    </View>
  );
};

export default PassengerStepper;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  count: { flex: 1 },
});
