import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import BottomSheet from "@components/BottomSheet";
import Button from "@components/Button";
import ButtonRow from "@components/ButtonRow";
import ErrorBanner from "@components/ErrorBanner";
import Note from "@components/Note";
import ProgressBar from "@components/ProgressBar";
import { useReceiptUpload } from "@hooks/useReceiptUpload";
import { useServices } from "@hooks/useServices";
import { displayToast } from "@utils/displayToast";
import { getErrorMessage } from "@utils/getErrorMessage";
import ReceiptPreview from "./ReceiptPreview";

const ReceiptSheet = ({ place, points, onClose }) => {
  const { t } = useTranslation();
  const { links } = useServices();

  const confirmSubmission = ({ isQueued }) => {
    onClose();
    displayToast(
      t(isQueued ? "stars.receipts.savedToast" : "stars.receipts.sentToast"),
    );
  };

  const { photo, progress, upload, selectionError, takePhoto, pickPhoto } =
    useReceiptUpload(place, { onSubmitted: confirmSubmission });
  const settingsAction = selectionError?.code === "photo_permission_denied" && {
    label: t("common.openSettings"),
    onPress: () => links.openSettings(),
  };

  const sourceButtons = (
    <>
      <Button
        label={t("stars.receipts.takePhoto")}
        icon={Camera}
        onPress={takePhoto}
      />
      <Button
        label={t("stars.receipts.pickPhoto")}
        icon={Images}
        variant="outline"
        onPress={pickPhoto}
      />
    </>
  );
  const uploadControls = (
    <>
      <ErrorBanner error={upload.error} />
      {upload.isPending && (
        <ProgressBar
          label={t("stars.receipts.uploading")}
          fraction={progress}
        />
      )}
      <Button
        label={t(upload.isError ? "common.retry" : "stars.receipts.send")}
        isLoading={upload.isPending}
        onPress={() => upload.mutate()}
      />
    </>
  );
  const replaceButtonProps = {
    isCompact: true,
    variant: "muted",
    disabled: upload.isPending,
  };

  return (
    <BottomSheet
      title={t("stars.receipts.upload")}
      subtitle={place.name}
      onClose={onClose}
      footer={
        <>
          {selectionError && (
            <Banner
              tone="danger"
              message={getErrorMessage(selectionError)}
              action={settingsAction}
            />
          )}
          {photo ? uploadControls : sourceButtons}
        </>
      }
    >
      <ReceiptPreview photo={photo} points={points} />
      {photo && (
        <ButtonRow>
          <Button
            label={t("stars.receipts.retake")}
            icon={Camera}
            onPress={takePhoto}
            {...replaceButtonProps}
          />
          <Button
            label={t("stars.receipts.pickAnother")}
            icon={Images}
            onPress={pickPhoto}
            {...replaceButtonProps}
          />
        </ButtonRow>
      )}
      <Note icon={Lock} text={t("stars.receipts.privacy")} />
    </BottomSheet>
  );
};

export default ReceiptSheet;
