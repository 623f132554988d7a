import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import EmptyState from "@components/EmptyState";
import ErrorBanner from "@components/ErrorBanner";
import Icon from "@components/Icon";
import IconTile from "@components/IconTile";
import ListItem from "@components/ListItem";
import Note from "@components/Note";
import QueryBoundary from "@components/QueryBoundary";
import { useBookRide, useRideDrivers } from "@hooks/useRide";
import { formatCalendarDate, formatClockTime } from "@utils/dates";
import { joinFacts } from "@utils/placeText";

const DriversSheet = ({ ride, onClose }) => {
  const { t } = useTranslation();
  const driversQuery = useRideDrivers(ride.id);
  const booking = useBookRide(ride.id);
  const time = formatClockTime(ride.pickupAt);
  const date = formatCalendarDate(ride.pickupAt);

  const renderDriver = (driver) => (
    <ListItem
      key={driver.id}
      aria-label={t("rides.drivers.call", { name: driver.name })}
      title={driver.name}
      subtitle={joinFacts([
        driver.isOpen
          ? t("rides.drivers.open", { time })
          : t("places.hours.unknown.text"),
        driver.phone.replaceAll(" ", "\u00A0"),
      ])}
      leading={<IconTile icon={CarTaxiFront} />}
      trailing={<Icon source={Phone} />}
      disabled={booking.isPending}
      onPress={() => booking.mutate(driver.id, { onSuccess: onClose })}
    />
  );

  return (
    <BottomSheet
      title={t("rides.actions.callDriver")}
      subtitle={t("rides.drivers.subtitle", { time, date })}
      onClose={onClose}
    >
      <ErrorBanner error={booking.error} />
      <QueryBoundary query={driversQuery}>
        {(drivers) =>
          drivers.length > 0 ? (
            <>
              {drivers.map(renderDriver)}
              <Note text={t("rides.drivers.note")} />
            </>
          ) : (
            <EmptyState
              illustration="no-results"
              title={t("rides.drivers.emptyTitle")}
              message={t("rides.drivers.emptyMessage")}
            />
          )
        }
      </QueryBoundary>
    </BottomSheet>
  );
};

export default DriversSheet;
