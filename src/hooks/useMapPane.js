import { useMemo, useState } from "react";
import { listLatestPlaces } from "@utils/chatThread";

const NO_MESSAGES = [];

/** Shows the first place of the latest answer, until the user selects another or asks again. */
export const useMapPane = (messages = NO_MESSAGES) => {
  const latestPlaces = useMemo(() => listLatestPlaces(messages), [messages]);
  const latestMessageId = messages.at(-1)?.id;
  const [selection, setSelection] = useState(null);

  return useMemo(() => {
    const isCurrent =
      selection && selection.latestMessageId === latestMessageId;
    return {
      places: isCurrent ? selection.places : latestPlaces,
      selectedPlaceId: isCurrent ? selection.placeId : latestPlaces[0]?.id,
      selectPlace: (place, places) =>
        setSelection({ placeId: place.id, places, latestMessageId }),
    };
  }, [latestMessageId, latestPlaces, selection]);
};
