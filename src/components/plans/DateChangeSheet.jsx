import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Car from "lucide-react-native/icons/car";
import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import ConfirmSheet from "@components/ConfirmSheet";
import {
  formatCalendarDate,
  formatClockTime,
  formatDateRange,
} from "@utils/dates";
import { getItemTitle } from "@utils/plans/itemText";

const MAX_NAMED_ITEM_COUNT = 3;

/** Confirms new dates, with the `effects` from `findDateChangeEffects`. */
const DateChangeSheet = ({
  range,
  effects: { displacedMoves, rides },
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const count = displacedMoves.length;
  const firstNames = displacedMoves
    .slice(0, MAX_NAMED_ITEM_COUNT)
    .map(({ item }) => getItemTitle(item))
    .join(", ");
  const names =
    count > MAX_NAMED_ITEM_COUNT
      ? t("plans.dateChange.moreNames", {
          names: firstNames,
          count: count - MAX_NAMED_ITEM_COUNT,
        })
      : firstNames;

  return (
    <ConfirmSheet
      icon={CalendarClock}
      title={t("plans.dateChange.title")}
      message={t("plans.dateChange.message", {
        dates: formatDateRange(range.startDate, range.endDate),
      })}
      confirmLabel={t("plans.dateChange.confirm")}
      {...sheetProps}
    >
      {count > 0 && (
        <Banner
          title={t("plans.dateChange.displacedTitle", {
            count,
            date: formatCalendarDate(displacedMoves[0].newDate),
          })}
          message={t("plans.dateChange.displacedMessage", { count, names })}
        />
      )}
      {rides.map((ride, index) => (
        <Banner
          key={index}
          tone="warning"
          icon={Car}
          title={t("plans.dateChange.rideTitle")}
          message={t("plans.dateChange.rideMessage", {
            name: getItemTitle({ ride }),
            date: formatCalendarDate(ride.pickupAt),
            time: formatClockTime(ride.pickupAt),
          })}
        />
      ))}
    </ConfirmSheet>
  );
};

export default DateChangeSheet;
