import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import FormSheet from "@components/FormSheet";
import TextField from "@components/TextField";
import inputLimits from "@generated/inputLimits.json";
import { useProfile } from "@hooks/useProfile";
import { useQueuedWrite } from "@hooks/useWriteQueue";

const DisplayNameSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const profile = useProfile();
  const profileUpdate = useQueuedWrite("updateProfile");
  const [text, setText] = useState(profile.displayName);
  const displayName = text.trim();

  const saveName = () =>
    displayName &&
    profileUpdate.mutate({ displayName }, { onSuccess: onClose });

  return (
    <FormSheet
      title={t("profile.editName")}
      footer={
        <Button
          label={t("common.save")}
          disabled={!displayName}
          isLoading={profileUpdate.isPending}
          onPress={saveName}
        />
      }
      isDirty={displayName !== profile.displayName}
      onClose={onClose}
    >
      <TextField
        label={t("onboarding.displayName")}
        value={text}
        error={!displayName && t("onboarding.displayNameMissing")}
        autoComplete="given-name"
        autoFocus
        maxLength={inputLimits.ProfileUpdate.displayName.maxLength}
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
      <ErrorBanner error={profileUpdate.error} />
    </FormSheet>
  );
};

export default DisplayNameSheet;
