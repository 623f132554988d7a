import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import ConfirmSheet from "@components/ConfirmSheet";
import TextField from "@components/TextField";
import { useDeleteAccount } from "@hooks/useSignOut";

const DeleteAccountSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();
  const [typedText, setTypedText] = useState("");
  const word = t("profile.deletion.word");

  return (
    <ConfirmSheet
      isDestructive
      icon={Trash}
      title={t("profile.deletion.title")}
      message={t("profile.deletion.message")}
      confirmLabel={t("profile.deletion.label")}
      cancelLabel={t("profile.deletion.cancel")}
      isConfirmDisabled={typedText.trim().toUpperCase() !== word}
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      <Banner
        tone="warning"
        title={t("profile.deletion.subscriptionTitle")}
        message={t("profile.deletion.subscriptionMessage")}
      />
      <TextField
        label={t("profile.deletion.prompt", { word })}
        value={typedText}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setTypedText}
      />
    </ConfirmSheet>
  );
};

export default DeleteAccountSheet;
