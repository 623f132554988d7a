import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import BottomSheet from "@components/BottomSheet";
import Button from "@components/Button";
import { PLAN_LIMITS } from "@config/planLimits";
import { formatGuestOrigin } from "@utils/plans/planText";
import GuestRow from "./GuestRow";
import GuestSheet from "./GuestSheet";
import InviteSheet from "./InviteSheet";
import SharedLinkCard from "./SharedLinkCard";

const GuestsSheet = ({ plan, onClose }) => {
  const { t } = useTranslation();
  const [isInviting, setIsInviting] = useState(false);
  const [selectedGuestId, setSelectedGuestId] = useState(null);
  const selectedGuest = plan.guests.find(({ id }) => id === selectedGuestId);
  const isFull = plan.guests.length >= PLAN_LIMITS.guestCount;

  const inviteButton = (
    <Button
      label={t(isFull ? "plans.guests.full" : "plans.guests.inviteSomeone")}
      icon={UserPlus}
      disabled={isFull}
      onPress={() => setIsInviting(true)}
    />
  );

  return (
    <BottomSheet
      title={t("plans.guests.title")}
      subtitle={t("plans.guests.subtitle", {
        count: plan.guests.length,
        limit: PLAN_LIMITS.guestCount,
        title: plan.title,
      })}
      footer={plan.isOwner && inviteButton}
      onClose={onClose}
    >
      <View>
        <GuestRow
          guest={{
            name: plan.ownerName,
            rsvp: "going",
            isViewer: plan.isOwner,
          }}
          subtitle={t("plans.guests.owner")}
        />
        {plan.guests.map((guest) => (
          <GuestRow
            key={guest.id}
            guest={guest}
            subtitle={formatGuestOrigin(plan, guest)}
            onPress={
              plan.isOwner ? () => setSelectedGuestId(guest.id) : undefined
            }
          />
        ))}
      </View>
      {plan.isOwner && <SharedLinkCard plan={plan} />}
      {isInviting && (
        <InviteSheet plan={plan} onClose={() => setIsInviting(false)} />
      )}
      {selectedGuest && (
        <GuestSheet
          plan={plan}
          guest={selectedGuest}
          onClose={() => setSelectedGuestId(null)}
        />
      )}
    </BottomSheet>
  );
};

export default GuestsSheet;
