import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import ConfirmSheet from "@components/ConfirmSheet";
import CopyButton from "@components/CopyButton";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useIsOnline } from "@hooks/useIsOnline";
import { useLinkRegeneration } from "@hooks/usePlanSharing";
import LinkCard from "./LinkCard";

const SharedLinkCard = ({ plan }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const regeneration = useLinkRegeneration(plan.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeConfirmation = () => setIsConfirming(false);

  useAnnouncement(regeneration.isSuccess && t("plans.guests.linkRenewed"));

  const getMessage = () => {
    if (!plan.shareUrl) {
      return t("plans.guests.linkPending");
    }
    if (!isOnline) {
      return t("plans.guests.linkOffline");
    }
    return t(
      regeneration.isSuccess
        ? "plans.guests.linkRenewed"
        : "plans.guests.linkMessage",
    );
  };

  return (
    <>
      <LinkCard title={t("plans.guests.linkTitle")} message={getMessage()}>
        <CopyButton
          label={t("plans.guests.copyLink")}
          text={plan.shareUrl}
          variant="surface"
          disabled={!plan.shareUrl}
        />
        <Button
          label={t("plans.guests.newLink")}
          icon={RefreshCw}
          variant="surface"
          isCompact
          disabled={!plan.shareUrl || !isOnline}
          onPress={() => setIsConfirming(true)}
        />
      </LinkCard>
      {isConfirming && (
        <ConfirmSheet
          icon={RefreshCw}
          title={t("plans.guests.newLinkTitle")}
          message={t("plans.guests.newLinkMessage")}
          confirmLabel={t("plans.guests.newLinkConfirm")}
          isLoading={regeneration.isPending}
          error={regeneration.error}
          onConfirm={() =>
            regeneration.mutate(undefined, { onSuccess: closeConfirmation })
          }
          onClose={closeConfirmation}
        />
      )}
    </>
  );
};

export default SharedLinkCard;
