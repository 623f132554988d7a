import i18n from "@i18n";

export const getItemTitle = ({ place, ride, note }) => {
  if (place) {
    return place.name;
  }
  if (ride) {
    return ride.dropoffName
      ? i18n.t("plans.item.rideTo", { name: ride.dropoffName })
      : i18n.t("plans.item.ride");
  }
  return note ?? i18n.t("plans.item.note");
};
