import { useState } from "react";
import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import Button from "@components/Button";
import DiscardSheet from "@components/DiscardSheet";
import ErrorBanner from "@components/ErrorBanner";
import TextField from "@components/TextField";
import INPUT_LIMITS from "@generated/inputLimits.json";
import { useProfile } from "@hooks/useProfile";
import { useQueuedWrite } from "@hooks/useWriteQueue";

const DisplayNameSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const profile = useProfile();
  const profileUpdate = useQueuedWrite("updateProfile");
  const [text, setText] = useState(profile.displayName);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const displayName = text.trim();

  const saveName = () =>
    displayName &&
    profileUpdate.mutate({ displayName }, { onSuccess: onClose });
  const requestClose = () =>
    displayName === profile.displayName
      ? onClose()
      : setIsConfirmingDiscard(true);

  return (
    <BottomSheet
      title={t("profile.editName")}
      footer={
        <Button
          label={t("common.save")}
          disabled={!displayName}
          isLoading={profileUpdate.isPending}
          onPress={saveName}
        />
      }
      onClose={requestClose}
    >
      <TextField
        label={t("onboarding.displayName")}
        value={text}
        error={!displayName && t("onboarding.displayNameMissing")}
        autoComplete="given-name"
        autoFocus
        maxLength={INPUT_LIMITS.ProfileUpdate.displayName.maxLength}
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
      <ErrorBanner error={profileUpdate.error} />
      {isConfirmingDiscard && (
        <DiscardSheet
          onDiscard={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </BottomSheet>
  );
};

export default DisplayNameSheet;
