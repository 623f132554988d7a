import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { fixedColors } from "@assets/colors";
import { radii, spacing } from "@assets/tokens";
import ListGroup from "@components/ListGroup";
import CodeRow from "./CodeRow";

const QR_CODE_SIZE = 152;
const CODE_FIELDS = ["serverAddress", "matchingId", "confirmationCode", "code"];

const ActivationCodes = ({ activation }) => {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <View
        accessible
        role="img"
        aria-label={t("esims.install.qrCode")}
        style={styles.qrCode}
      >
        <QRCode
          value={activation.code}
          size={QR_CODE_SIZE}
          color={fixedColors.black}
        />
      </View>
      {CODE_FIELDS.filter((field) => activation[field]).map((field) => (
        <CodeRow
          key={field}
          label={t(`esims.install.fields.${field}`)}
          code={activation[field]}
        />
      ))}
    </ListGroup>
  );
};

export default ActivationCodes;

const styles = StyleSheet.create({
  // Scanners need a light margin of four modules, in the dark theme too.
  qrCode: {
    alignSelf: "center",
    marginVertical: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.sm,
    backgroundColor: fixedColors.white,
  },
});
