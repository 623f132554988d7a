import Plane from "lucide-react-native/icons/plane";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import Note from "@components/Note";
import ThemedText from "@components/ThemedText";
import { formatDuration } from "@utils/measures";
import TimelineRow from "./TimelineRow";

const TripTransfer = ({ transfer }) => {
  const { t } = useTranslation();
  const { isFlight, isOvernight, originName, destinationName } = transfer;

  return (
    <TimelineRow hasMarker time={transfer.time}>
      <ThemedText variant="label">
        {t(isFlight ? "trips.transfer.flight" : "trips.transfer.ground", {
          context: isOvernight ? "overnight" : undefined,
          originName,
          destinationName,
        })}
      </ThemedText>
      <Note
        tone="info"
        icon={isFlight ? Plane : Route}
        text={t("trips.transfer.duration", {
          duration: formatDuration(transfer.durationMinutes),
        })}
      />
    </TimelineRow>
  );
};

export default TripTransfer;
