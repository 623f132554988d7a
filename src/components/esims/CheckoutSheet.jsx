import Lock from "lucide-react-native/icons/lock";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import Button from "@components/Button";
import Note from "@components/Note";
import QueryBoundary from "@components/QueryBoundary";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useCanPayWithWallet, useEsimPayment } from "@hooks/useEsimPayment";
import { useEsimCheckout } from "@hooks/useEsimStore";
import { useIsOnline } from "@hooks/useIsOnline";
import CardPageSheet from "./CardPageSheet";
import CheckoutSummary from "./CheckoutSummary";
import PaymentErrorBanner from "./PaymentErrorBanner";
import PaymentMethods from "./PaymentMethods";

const CheckoutSheet = ({ packageId, onOpenOrder, onClose }) => {
  const { t } = useTranslation();
  const { isLandscapePhone } = useBreakpoint();
  const isOnline = useIsOnline();
  const checkoutQuery = useEsimCheckout(packageId);
  const checkout = checkoutQuery.data;
  const payment = useEsimPayment(checkout, (order) => onOpenOrder(order.id));
  const methods = useCanPayWithWallet(checkout?.applePay)
    ? ["wallet", "card"]
    : ["card"];
  const [selectedMethod, setSelectedMethod] = useState(null);
  const [isCardPageOpen, setIsCardPageOpen] = useState(false);
  const method = selectedMethod ?? methods[0];

  const handleCardToken = (token) => {
    setIsCardPageOpen(false);
    payment.payWithCardToken(token);
  };

  // In landscape these two swap, so that both payment methods fit beside the footer.
  const summary = (
    <CheckoutSummary checkout={checkout} onOpenOrder={onOpenOrder} />
  );
  const errorBanner = (
    <PaymentErrorBanner error={payment.error} onRetry={payment.retryPayment} />
  );

  const footer = checkout && (
    <>
      {isLandscapePhone ? summary : errorBanner}
      <Button
        label={
          isOnline
            ? t("esims.checkout.pay", { price: checkout.offer.price.text })
            : t("esims.packages.buyOffline")
        }
        icon={Lock}
        disabled={!isOnline}
        isLoading={payment.isPaying}
        onPress={
          method === "wallet"
            ? payment.payWithWallet
            : () => setIsCardPageOpen(true)
        }
      />
    </>
  );

  return (
    <BottomSheet
      title={t("esims.checkout.title")}
      footer={footer}
      onClose={() => !payment.isPaying && onClose()}
    >
      <QueryBoundary query={checkoutQuery}>
        {() => (
          <>
            {isLandscapePhone ? errorBanner : summary}
            <PaymentMethods
              methods={methods}
              value={method}
              disabled={payment.isPaying}
              onChange={setSelectedMethod}
            />
            <Note icon={ShieldCheck} text={t("esims.checkout.guarantee")} />
          </>
        )}
      </QueryBoundary>
      {isCardPageOpen && (
        <CardPageSheet
          checkout={checkout}
          onToken={handleCardToken}
          onClose={() => setIsCardPageOpen(false)}
        />
      )}
    </BottomSheet>
  );
};

export default CheckoutSheet;
