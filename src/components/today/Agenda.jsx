import { useState } from "react";
import LocalTimeNote from "@components/plans/LocalTimeNote";
import RideSheet from "@components/rides/RideSheet";
import CheckInCard from "@components/stars/CheckInCard";
import { useOpenPlace } from "@hooks/useOpenPlace";
import { useOpenPlan } from "@hooks/useOpenPlan";
import { useStars } from "@hooks/useStars";
import DepartureBanner from "./DepartureBanner";
import MainEntryCard from "./MainEntryCard";
import NextTripRow from "./NextTripRow";
import TodayColumns from "./TodayColumns";
import TripBanner from "./TripBanner";
import TripCard from "./TripCard";
import UpNext from "./UpNext";

/** The data of `useAgenda`. `children` are further sections, which follow Up next. */
const Agenda = ({
  agenda: { plans, mainEntry, nextEntries, departureEntry },
  nowMs,
  children,
}) => {
  const openPlace = useOpenPlace();
  const openPlan = useOpenPlan();
  const { data: stars } = useStars();
  const [openRide, setOpenRide] = useState(null);
  const featuredPlan = mainEntry ? undefined : plans[0];
  const timedEntry = [mainEntry, ...nextEntries].find(
    (entry) => entry?.plan && entry.item.time,
  );

  const openEntry = ({ item, plan, day }, palette) => {
    if (item.place) {
      openPlace(item.place, palette);
    } else if (item.ride && (!plan || plan.isOwner)) {
      setOpenRide({ rideId: item.ride.id, isInPlan: Boolean(plan) });
    } else {
      openPlan(plan.id, day);
    }
  };

  const main = (
    <>
      {mainEntry && <MainEntryCard entry={mainEntry} onOpen={openEntry} />}
      {mainEntry?.item.place && stars && (
        <CheckInCard
          key={mainEntry.item.id}
          place={mainEntry.item.place}
          rules={stars.rules}
          isInProgress={mainEntry.isInProgress}
        />
      )}
      {featuredPlan && <TripCard plan={featuredPlan} nowMs={nowMs} />}
    </>
  );

  return (
    <TodayColumns main={main}>
      {featuredPlan && <TripBanner plan={featuredPlan} nowMs={nowMs} />}
      {departureEntry && (
        <DepartureBanner entry={departureEntry} nowMs={nowMs} />
      )}
      {nextEntries.length > 0 && (
        <UpNext entries={nextEntries} onOpen={openEntry} />
      )}
      {timedEntry && (
        <LocalTimeNote day={timedEntry.plan.days[timedEntry.day - 1]} />
      )}
      {children}
      <NextTripRow
        plans={plans.filter((plan) => plan !== featuredPlan)}
        nowMs={nowMs}
      />
      {openRide && (
        <RideSheet {...openRide} onClose={() => setOpenRide(null)} />
      )}
    </TodayColumns>
  );
};

export default Agenda;
