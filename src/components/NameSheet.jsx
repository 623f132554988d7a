import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "./Button";
import ErrorBanner from "./ErrorBanner";
import FormSheet from "./FormSheet";
import TextField from "./TextField";

/** Edits one required name. It closes once the promise of `onSave(name)` resolves. */
const NameSheet = ({
  title,
  currentName,
  missingNameMessage,
  onSave,
  onClose,
  ...fieldProps
}) => {
  const { t } = useTranslation();
  const update = useMutation({ mutationFn: onSave });
  const [text, setText] = useState(currentName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = text.trim();

  const saveName = () => {
    setIsSubmitted(true);
    if (name) {
      update.mutate(name, { onSuccess: onClose });
    }
  };

  return (
    <FormSheet
      title={title}
      isDirty={Boolean(name) && name !== currentName}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={update.error} />
          <Button
            label={t("common.save")}
            isLoading={update.isPending}
            onPress={saveName}
          />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        value={text}
        error={isSubmitted && !name && missingNameMessage}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={saveName}
        {...fieldProps}
      />
    </FormSheet>
  );
};

export default NameSheet;
