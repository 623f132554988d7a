import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import SectionHeader from "@components/SectionHeader";
import { useConfirmEsimInstallation } from "@hooks/useEsimOrders";
import ActivationCodes from "./ActivationCodes";
import ConnectionSteps from "./ConnectionSteps";
import SystemInstall from "./SystemInstall";

/** Leads with the ways to install until the eSIM is installed, and then with the next steps. */
const InstallGuide = ({ order }) => {
  const { t } = useTranslation();
  const confirmation = useConfirmEsimInstallation(order.id);
  const [hasOpenedInstaller, setHasOpenedInstaller] = useState(false);

  if (order.state !== "paid") {
    return (
      <>
        <ConnectionSteps isInstalled />
        <View>
          <SectionHeader title={t("esims.install.codes")} />
          <ActivationCodes activation={order.activation} />
        </View>
      </>
    );
  }

  const renderConfirmation = (variant) => (
    <>
      <ErrorBanner error={confirmation.error} />
      <Button
        label={t("esims.install.confirm")}
        icon={Check}
        variant={variant}
        isLoading={confirmation.isPending}
        onPress={() => confirmation.mutate()}
      />
    </>
  );

  return (
    <>
      {hasOpenedInstaller && renderConfirmation("primary")}
      <SystemInstall
        activationCode={order.activation.code}
        isRepeat={hasOpenedInstaller}
        onOpened={() => setHasOpenedInstaller(true)}
      />
      <ActivationCodes activation={order.activation} />
      {!hasOpenedInstaller && renderConfirmation("outline")}
      <ConnectionSteps />
    </>
  );
};

export default InstallGuide;
