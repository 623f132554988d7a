import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import ConfirmSheet from "@components/ConfirmSheet";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import { useSignOut } from "@hooks/useSignOut";
import { useWriteEntries } from "@hooks/useWriteQueue";
import DeleteAccountSheet from "./DeleteAccountSheet";

const AccountActions = () => {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsentWriteCount = useWriteEntries().length;
  const [openSheetName, setOpenSheetName] = useState(null);

  const closeSheet = () => setOpenSheetName(null);
  const requestSignOut = () =>
    unsentWriteCount > 0 ? setOpenSheetName("signOut") : signOut.mutate();

  return (
    <>
      <ListGroup>
        <ListItem
          title={t("profile.signOut.label")}
          icon={LogOut}
          trailing={signOut.isPending ? <ActivityIndicator /> : null}
          onPress={requestSignOut}
        />
        <ListItem
          title={t("profile.deletion.label")}
          icon={Trash}
          color="danger"
          onPress={() => setOpenSheetName("deletion")}
        />
      </ListGroup>
      {openSheetName === "signOut" && (
        <ConfirmSheet
          isDestructive
          icon={LogOut}
          title={t("profile.signOut.title")}
          message={t("profile.signOut.message", { count: unsentWriteCount })}
          confirmLabel={t("profile.signOut.confirm")}
          cancelLabel={t("profile.signOut.cancel")}
          isLoading={signOut.isPending}
          onConfirm={signOut.mutate}
          onClose={closeSheet}
        />
      )}
      {openSheetName === "deletion" && (
        <DeleteAccountSheet onClose={closeSheet} />
      )}
    </>
  );
};

export default AccountActions;
