import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Heading from "@components/Heading";
import ThemedText from "@components/ThemedText";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { describeOrder } from "@utils/esims/packageText";

/** The state of `order`. A screen reader hears each change. */
const OrderHeading = ({ order }) => {
  const { t } = useTranslation();
  const title = t(`esims.states.${order.state}.title`);

  useAnnouncement(title);

  return (
    <View style={styles.heading}>
      <Heading>{title}</Heading>
      <ThemedText color="textSecondary">{describeOrder(order)}</ThemedText>
    </View>
  );
};

export default OrderHeading;

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
