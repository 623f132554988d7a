import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import FormSheet from "@components/FormSheet";
import TextField from "@components/TextField";
import { PLAN_LIMITS } from "@config/planLimits";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { usePlanWrite } from "@hooks/usePlanWrite";
import { createId } from "@utils/createId";
import GuestRow from "./GuestRow";
import PersonalLinkCard from "./PersonalLinkCard";

/** Asks for a guest's name, then shows their personal link until they reply. */
const InviteSheet = ({ plan, onClose }) => {
  const { t } = useTranslation();
  const [guestId] = useState(createId);
  const [nameText, setNameText] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const invitation = usePlanWrite("inviteGuest", plan);
  const name = nameText.trim();
  const guest =
    invitation.isSuccess && plan.guests.find(({ id }) => id === guestId);
  const hasJoined = guest && guest.rsvp !== "invited";

  useAnnouncement(guest && t("plans.guests.personalLinkTitle", { name }));

  const submitForm = () => {
    setIsSubmitted(true);
    if (name) {
      invitation.mutate({ guest: { id: guestId, name } });
    }
  };

  const footer = guest ? (
    <Button label={t("common.done")} variant="outline" onPress={onClose} />
  ) : (
    <>
      <ErrorBanner error={invitation.error} />
      <Button
        label={t("plans.guests.createInvitation")}
        isLoading={invitation.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormSheet
      title={t("plans.guests.inviteSomeone")}
      subtitle={plan.title}
      footer={footer}
      isDirty={Boolean(name) && !guest}
      onClose={onClose}
    >
      {hasJoined && <GuestRow guest={guest} />}
      {guest && !hasJoined && <PersonalLinkCard plan={plan} guest={guest} />}
      {!guest && (
        <TextField
          label={t("plans.guests.name")}
          hint={t("plans.guests.nameHint")}
          error={isSubmitted && !name && t("plans.guests.nameRequired")}
          value={nameText}
          maxLength={PLAN_LIMITS.guestNameLength}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={setNameText}
          onSubmitEditing={submitForm}
        />
      )}
    </FormSheet>
  );
};

export default InviteSheet;
