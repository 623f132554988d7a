import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import { useIsOnline } from "@hooks/useIsOnline";
import { formatData } from "@utils/esims/packageText";
import CheckoutSheet from "./CheckoutSheet";

/** Opens the checkout of `esimPackage`. */
const BuyButton = ({ esimPackage, onOpenOrder, ...buttonProps }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [checkoutPackageId, setCheckoutPackageId] = useState(null);
  const { id, dataGb, price } = esimPackage;

  const closeCheckout = () => setCheckoutPackageId(null);
  const openOrder = (orderId) => {
    closeCheckout();
    onOpenOrder(orderId);
  };

  return (
    <>
      <Button
        label={
          isOnline
            ? t("esims.packages.buy", {
                data: formatData(dataGb),
                price: price.text,
              })
            : t("esims.packages.buyOffline")
        }
        disabled={!isOnline}
        onPress={() => setCheckoutPackageId(id)}
        {...buttonProps}
      />
      {checkoutPackageId && (
        <CheckoutSheet
          packageId={checkoutPackageId}
          onOpenOrder={openOrder}
          onClose={closeCheckout}
        />
      )}
    </>
  );
};

export default BuyButton;
