import { useNavigation } from "@react-navigation/native";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import Button from "@components/Button";
import ListItem from "@components/ListItem";
import QueryBoundary from "@components/QueryBoundary";
import ThemedText from "@components/ThemedText";
import { useToday } from "@hooks/usePlans";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { formatCalendarDate, formatClockTime } from "@utils/dates";
import { joinFacts } from "@utils/placeText";
import { getItemTitle } from "@utils/plans/itemText";
import { listUnplannedRides } from "@utils/plans/summaries";
import ItemThumbnail from "./ItemThumbnail";

/** Selects one of the user's booked rides that `plan` does not have yet. */
const RidePickerSheet = ({ plan, onSelect, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const todayQuery = useToday();

  const openChat = () => {
    onClose();
    openTab(navigation, ROUTE_NAMES.CHAT);
  };

  const selectRide = (ride) => {
    onSelect(ride);
    onClose();
  };

  const renderRides = (rides) =>
    rides.length === 0 ? (
      <ThemedText color="textSecondary">{t("plans.add.noRides")}</ThemedText>
    ) : (
      rides.map((ride) => (
        <ListItem
          key={ride.id}
          title={getItemTitle({ ride })}
          subtitle={joinFacts([
            formatCalendarDate(ride.pickupAt),
            formatClockTime(ride.pickupAt),
          ])}
          leading={<ItemThumbnail item={{ ride }} />}
          onPress={() => selectRide(ride)}
        />
      ))
    );

  return (
    <BottomSheet
      title={t("plans.add.rideLabel")}
      footer={
        <Button
          label={t("plans.add.askForRide")}
          icon={MessageCircle}
          onPress={openChat}
        />
      }
      onClose={onClose}
    >
      <QueryBoundary query={todayQuery}>
        {({ rides }) => renderRides(listUnplannedRides([plan], rides))}
      </QueryBoundary>
    </BottomSheet>
  );
};

export default RidePickerSheet;
