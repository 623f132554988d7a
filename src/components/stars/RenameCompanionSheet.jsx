import { useState } from "react";
import { useTranslation } from "react-i18next";
import INPUT_LIMITS from "@generated/inputLimits.json";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import FormSheet from "@components/FormSheet";
import TextField from "@components/TextField";
import { useQueuedWrite } from "@hooks/useWriteQueue";

const RenameCompanionSheet = ({ currentName, onClose }) => {
  const { t } = useTranslation();
  const rename = useQueuedWrite("updateCompanion");
  const [text, setText] = useState(currentName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = text.trim();

  const saveName = () => {
    setIsSubmitted(true);
    if (name) {
      rename.mutate({ name }, { onSuccess: onClose });
    }
  };

  return (
    <FormSheet
      title={t("stars.companion.rename")}
      isDirty={Boolean(name) && name !== currentName}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={rename.error} />
          <Button
            label={t("common.save")}
            isLoading={rename.isPending}
            onPress={saveName}
          />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t("stars.companion.name")}
        value={text}
        error={isSubmitted && !name && t("onboarding.companionNameMissing")}
        maxLength={INPUT_LIMITS.CompanionUpdate.name.maxLength}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
    </FormSheet>
  );
};

export default RenameCompanionSheet;
