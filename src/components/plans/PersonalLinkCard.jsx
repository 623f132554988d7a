import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import CopyButton from "@components/CopyButton";
import { useSharePlanLink } from "@hooks/usePlanSharing";
import LinkCard from "./LinkCard";

const PersonalLinkCard = ({ plan, guest }) => {
  const { t } = useTranslation();
  const shareLink = useSharePlanLink(plan);
  const url = guest.invitationUrl;

  return (
    <LinkCard
      title={t("plans.guests.personalLinkTitle", { name: guest.name })}
      message={t(
        url ? "plans.guests.personalLinkMessage" : "plans.guests.linkPending",
      )}
    >
      <CopyButton
        label={t("plans.guests.copyLink")}
        text={url}
        variant="surface"
        disabled={!url}
      />
      <Button
        label={t("plans.guests.sendLink")}
        icon={Share}
        isCompact
        disabled={!url}
        onPress={() => shareLink(guest)}
      />
    </LinkCard>
  );
};

export default PersonalLinkCard;
