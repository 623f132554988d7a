import UserMinus from "lucide-react-native/icons/user-minus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Avatar from "@components/Avatar";
import BottomSheet from "@components/BottomSheet";
import Button from "@components/Button";
import ConfirmSheet from "@components/ConfirmSheet";
import { TOAST_ON_ERROR, usePlanWrite } from "@hooks/usePlanWrite";
import { formatGuestOrigin } from "@utils/plans/planText";
import PersonalLinkCard from "./PersonalLinkCard";

/** The owner's actions for one guest. */
const GuestSheet = ({ plan, guest, onClose }) => {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = usePlanWrite("removeGuest", plan, TOAST_ON_ERROR);
  const hasJoined = guest.rsvp !== "invited";

  const removeGuest = () => {
    removal.mutate({ guestId: guest.id });
    onClose();
  };

  return (
    <BottomSheet
      title={guest.name}
      subtitle={formatGuestOrigin(plan, guest)}
      leading={<Avatar name={guest.name} />}
      onClose={onClose}
    >
      {!hasJoined && <PersonalLinkCard plan={plan} guest={guest} />}
      <Button
        label={t("plans.guests.remove")}
        icon={UserMinus}
        variant="outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon={UserMinus}
          title={t("plans.guests.removeTitle", { name: guest.name })}
          message={t(
            hasJoined
              ? "plans.guests.removeJoinedMessage"
              : "plans.guests.removeInvitedMessage",
          )}
          confirmLabel={t("plans.guests.removeConfirm")}
          onConfirm={removeGuest}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </BottomSheet>
  );
};

export default GuestSheet;
