import { useMemo, useState } from "react";
import { findLatestPlacesCard } from "@utils/chatThread";

const NO_PLACES = [];

/** Shows the first place of the latest answer, until the user selects another or asks again. */
export const useMapPane = (messages = []) => {
  const latestPlaces = findLatestPlacesCard(messages)?.places ?? NO_PLACES;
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
