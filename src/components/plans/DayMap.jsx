import Maximize2 from "lucide-react-native/icons/maximize-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@assets/tokens";
import Card from "@components/Card";
import IconButton from "@components/IconButton";
import PlacesMap from "@components/map/PlacesMap";
import CitySearchSheet from "@components/places/CitySearchSheet";
import ConfirmNote from "@components/places/ConfirmNote";
import SectionHeader from "@components/SectionHeader";
import TextLink from "@components/TextLink";
import { TOAST_ON_ERROR, usePlanWrite } from "@hooks/usePlanWrite";
import { formatCalendarDate } from "@utils/dates";
import DayMapSheet from "./DayMapSheet";

/** The city of `day`, which the owner can change, and its stops on a map. */
const DayMap = ({ plan, day }) => {
  const { t } = useTranslation();
  const [isChangingCity, setIsChangingCity] = useState(false);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const cityChange = usePlanWrite("changePlanCity", plan, TOAST_ON_ERROR);
  const places = day.items.map((item) => item.place).filter(Boolean);

  const cityLink = (
    <TextLink
      label={t(day.city ? "plans.day.changeCity" : "plans.day.setCity")}
      onPress={() => setIsChangingCity(true)}
    />
  );

  return (
    <>
      <SectionHeader
        title={day.city?.name ?? t("plans.day.noCity")}
        trailing={plan.isOwner && cityLink}
      />
      {places.length > 0 && (
        <>
          <Card>
            <PlacesMap
              places={places}
              isRoute
              isInteractive={false}
              style={styles.map}
            />
            <IconButton
              label={t("plans.day.openMap")}
              icon={Maximize2}
              variant="surface"
              onPress={() => setIsMapOpen(true)}
              style={styles.expandButton}
            />
          </Card>
          <ConfirmNote />
        </>
      )}
      {isMapOpen && (
        <DayMapSheet
          date={day.date}
          places={places}
          onClose={() => setIsMapOpen(false)}
        />
      )}
      {isChangingCity && (
        <CitySearchSheet
          title={t("plans.day.cityTitle", {
            date: formatCalendarDate(day.date),
          })}
          onSelect={(city) => cityChange.mutate({ day: day.day, city })}
          onClose={() => setIsChangingCity(false)}
        />
      )}
    </>
  );
};

export default DayMap;

const styles = StyleSheet.create({
  map: { height: 260 },
  expandButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
});
