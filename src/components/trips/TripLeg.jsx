import Car from "lucide-react-native/icons/car";
import Footprints from "lucide-react-native/icons/footprints";
import { useTranslation } from "react-i18next";
import Note from "@components/Note";
import { formatDuration } from "@utils/measures";
import { joinFacts } from "@utils/placeText";
import TimelineRow from "./TimelineRow";

const MODE_ICONS = { walk: Footprints, drive: Car };
const MIN_LISTED_FREE_MINUTES = 30;

/** The free time and the travel before `stop`. */
const TripLeg = ({ stop, isFromHotel }) => {
  const { t } = useTranslation();
  const { mode, durationMinutes } = stop.travel;
  const travel = t(`places.travel.${mode}`, {
    duration: formatDuration(durationMinutes),
  });

  return (
    <TimelineRow>
      <Note
        icon={MODE_ICONS[mode]}
        text={joinFacts([
          isFromHotel ? t("trips.fromHotel", { travel }) : travel,
          stop.freeMinutes >= MIN_LISTED_FREE_MINUTES &&
            t("trips.freeTime", { duration: formatDuration(stop.freeMinutes) }),
        ])}
      />
    </TimelineRow>
  );
};

export default TripLeg;
