import { useState } from "react";
import { useTranslation } from "react-i18next";
import INPUT_LIMITS from "@generated/inputLimits.json";
import BottomSheet from "@components/BottomSheet";
import Button from "@components/Button";
import DiscardSheet from "@components/DiscardSheet";
import ErrorBanner from "@components/ErrorBanner";
import TextField from "@components/TextField";
import { useQueuedWrite } from "@hooks/useWriteQueue";

const RenameCompanionSheet = ({ currentName, onClose }) => {
  const { t } = useTranslation();
  const rename = useQueuedWrite("updateCompanion");
  const [text, setText] = useState(currentName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const name = text.trim();

  const saveName = () => {
    setHasSubmitted(true);
    if (name) {
      rename.mutate({ name }, { onSuccess: onClose });
    }
  };

  const requestClose = () =>
    name && name !== currentName ? setIsConfirmingDiscard(true) : onClose();

  return (
    <BottomSheet
      title={t("stars.companion.rename")}
      onClose={requestClose}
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
        error={hasSubmitted && !name && t("onboarding.companionNameMissing")}
        maxLength={INPUT_LIMITS.CompanionUpdate.name.maxLength}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
      {isConfirmingDiscard && (
        <DiscardSheet
          onDiscard={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </BottomSheet>
  );
};

export default RenameCompanionSheet;
