import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import CoverThumbnail from "@components/CoverThumbnail";
import PlaceThumbnail from "@components/places/PlaceThumbnail";
import { formatCalendarDate } from "@utils/dates";
import { joinFacts } from "@utils/placeText";
import ExpandableRow, { THUMBNAIL_SIZE } from "./ExpandableRow";
import TripDayChanges from "./TripDayChanges";
import TripTimeline from "./TripTimeline";

const TripDay = ({ day, palette, showsCity, showsAccess }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const stops = day.change === "removed" ? day.removedStops : day.stops;
  const highlight =
    stops.find((stop) => stop.place.id === day.highlightPlaceId) ?? stops[0];
  const thumbnailProps = { palette, size: THUMBNAIL_SIZE };

  return (
    <View>
      <ExpandableRow
        thumbnail={
          highlight ? (
            <PlaceThumbnail place={highlight.place} {...thumbnailProps} />
          ) : (
            <CoverThumbnail scene="ride" {...thumbnailProps} />
          )
        }
        title={day.title ?? formatCalendarDate(day.date, "EEEE d MMMM")}
        subtitle={joinFacts([
          t("trips.dayNumber", { number: day.number }),
          showsCity ? day.cityName : formatCalendarDate(day.date, "EEE"),
          t("trips.stopCount", { count: stops.length }),
        ])}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {day.change && <TripDayChanges day={day} />}
      {isExpanded && (
        <TripTimeline day={day} stops={stops} showsAccess={showsAccess} />
      )}
    </View>
  );
};

export default TripDay;
