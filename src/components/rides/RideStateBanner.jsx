import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { formatCalendarDate, formatClockTime } from "@utils/dates";

const TONES_BY_STATE = {
  past: "danger",
  requested: "warning",
  called: "warning",
  unanswered: "danger",
  confirmed: "success",
  declined: "danger",
};

export const hasStateBanner = (state) => state in TONES_BY_STATE;

/** Says what `state` means for the traveller. A draft or a cancelled ride needs no banner. */
const RideStateBanner = ({ ride, state }) => {
  const { t } = useTranslation();
  const [initialState] = useState(state);
  const tone = TONES_BY_STATE[state];
  const values = {
    provider: ride.providerName,
    time: formatClockTime(ride.pickupAt),
    date: formatCalendarDate(ride.pickupAt),
  };
  const title = tone && t(`rides.banners.${state}.title`, values);

  // A card that scrolls into view has nothing new to announce.
  useAnnouncement(state === initialState ? null : title);

  if (!tone) {
    return null;
  }
  const lines = [
    ride.providerNote ?? t(`rides.banners.${state}.message`, values),
    ride.externalRef && t("rides.reference", { reference: ride.externalRef }),
  ];
  return (
    <Banner
      tone={tone}
      title={title}
      message={lines.filter(Boolean).join("\n")}
    />
  );
};

export default RideStateBanner;
