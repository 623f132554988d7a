import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { QUERY_KEYS } from "@api/queryKeys";
import { createId } from "@utils/createId";
import { useServices } from "./useServices";
import { useWriteQueue } from "./useWriteQueue";

/** Selects one photo and sends it as a receipt. `onSubmitted` receives `{ isQueued }`. */
export const useReceiptUpload = (place, { onSubmitted }) => {
  const { photos } = useServices();
  const writeQueue = useWriteQueue();
  const [photo, setPhoto] = useState(null);
  const { data: progress = 0 } = useQuery({
    queryKey: QUERY_KEYS.receiptUploadProgress,
    queryFn: skipToken,
  });

  const upload = useMutation({
    mutationFn: async () => {
      const id = createId();
      await photos.storePhoto(id, photo);
      return writeQueue.submit("uploadReceipt", {
        id,
        placeId: place.id,
        placeName: place.name,
      });
    },
    onSuccess: onSubmitted,
  });

  const selection = useMutation({
    mutationFn: (launchPicker) => launchPicker(),
    onSuccess: (selectedPhoto) => {
      if (selectedPhoto) {
        setPhoto(selectedPhoto);
        upload.reset();
      }
    },
  });

  return {
    photo,
    progress,
    upload,
    selectionError: selection.error,
    takePhoto: () => selection.mutate(photos.takePhoto),
    pickPhoto: () => selection.mutate(photos.pickPhoto),
  };
};
