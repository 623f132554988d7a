import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import { formatCalendarDate, formatClockTime } from "@utils/dates";

const TONES_BY_STATE = {
  past: "danger",
  requested: "warning",
  called: "warning",
  unanswered: "danger",
  confirmed: "success",
  declined: "danger",
};

/** Says what `state` means for the traveller. A draft or a cancelled ride needs no banner. */
const RideStateBanner = ({ ride, state }) => {
  const { t } = useTranslation();
  const tone = TONES_BY_STATE[state];

  if (!tone) {
    return null;
  }
  const values = {
    provider: ride.providerName,
    time: formatClockTime(ride.pickupAt),
    date: formatCalendarDate(ride.pickupAt),
  };
  const lines = [
    ride.providerNote ?? t(`rides.banners.${state}.message`, values),
    ride.externalRef && t("rides.reference", { reference: ride.externalRef }),
  ];
  return (
    <Banner
      tone={tone}
      title={t(`rides.banners.${state}.title`, values)}
      message={lines.filter(Boolean).join("\n")}
    />
  );
};

export default RideStateBanner;
