import CreditCard from "lucide-react-native/icons/credit-card";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Icon from "@components/Icon";
import OptionRow from "@components/OptionRow";

const ICONS_BY_METHOD = { wallet: Wallet, card: CreditCard };

const PaymentMethods = ({ methods, value, disabled, onChange }) => {
  const { t } = useTranslation();

  return (
    <View
      role="radiogroup"
      aria-label={t("esims.checkout.method")}
      style={styles.options}
    >
      {methods.map((method) => (
        <OptionRow
          key={method}
          title={t(`esims.checkout.${method}.title`)}
          subtitle={t(`esims.checkout.${method}.subtitle`)}
          trailing={<Icon source={ICONS_BY_METHOD[method]} />}
          isSelected={method === value}
          disabled={disabled}
          onPress={() => onChange(method)}
        />
      ))}
    </View>
  );
};

export default PaymentMethods;

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
