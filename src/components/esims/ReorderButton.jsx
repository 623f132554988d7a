import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import { useHasEsimStore } from "@hooks/useEsimStore";

const ReorderButton = ({ order, onOpenDestination, ...buttonProps }) => {
  const { t } = useTranslation();
  const hasStore = useHasEsimStore();

  return (
    hasStore && (
      <Button
        label={t(
          order.activation
            ? "esims.order.buyMore"
            : "esims.order.choosePackage",
        )}
        onPress={() => onOpenDestination(order.destination.id)}
        {...buttonProps}
      />
    )
  );
};

export default ReorderButton;
