import AlarmClock from "lucide-react-native/icons/alarm-clock";
import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import { useDirections } from "@hooks/useDirections";
import { formatTravel } from "@utils/placeText";
import { findDeparture } from "@utils/plans/agenda";

const COUNTDOWN_MINUTES = 30;

/** Says when to leave for the timed place of `entry`. */
const DepartureBanner = ({ entry, nowMs }) => {
  const { t } = useTranslation();
  const { place } = entry.item;
  const departure = findDeparture(entry, useDirections(place).estimate, nowMs);
  if (!departure) {
    return null;
  }
  const { travel, time, minutesLeft } = departure;

  const getTitle = () => {
    if (minutesLeft > COUNTDOWN_MINUTES) {
      return t("today.leave.by", { time });
    }
    return minutesLeft > 0
      ? t("today.leave.in", { count: minutesLeft })
      : t("today.leave.now");
  };

  return (
    <Banner
      icon={AlarmClock}
      tone={minutesLeft > 0 ? "info" : "warning"}
      title={getTitle()}
      message={t("today.leave.route", {
        travel: formatTravel(travel),
        name: place.name,
      })}
    />
  );
};

export default DepartureBanner;
