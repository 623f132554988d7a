import Share from "lucide-react-native/icons/share";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectPalette } from "@assets/illustrations";
import { spacing } from "@assets/tokens";
import BackButton from "@components/BackButton";
import Banner from "@components/Banner";
import FullBleedScreen from "@components/FullBleedScreen";
import IconButton from "@components/IconButton";
import IconTile from "@components/IconTile";
import ListItem from "@components/ListItem";
import OfflineBanner from "@components/OfflineBanner";
import PlaceRewardTiles from "@components/stars/PlaceRewardTiles";
import ThemedText from "@components/ThemedText";
import { useConfig } from "@hooks/useConfig";
import { useServices } from "@hooks/useServices";
import AddressRow from "./AddressRow";
import AddToPlanButton from "./AddToPlanButton";
import ConfirmNote from "./ConfirmNote";
import PlaceFeatures from "./PlaceFeatures";
import PlaceGallery from "./PlaceGallery";
import PlaceHeading from "./PlaceHeading";
import PlaceLinks from "./PlaceLinks";
import PlaceSources from "./PlaceSources";
import PlaceStats from "./PlaceStats";
import WeekHours from "./WeekHours";

export const COVER_FRACTION = 0.33;

const PlaceDetails = ({
  place,
  palette = selectPalette(place.id),
  onRefresh,
}) => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { data: config } = useConfig();
  const { admission, text: priceText } = place.price ?? {};

  const sharePlace = () =>
    sharing.shareLink({
      message: [place.name, place.cityName].filter(Boolean).join(", "),
      url: `${config.publicUrl}/places/${place.id}`,
    });

  return (
    <FullBleedScreen
      title={place.name}
      cover={<PlaceGallery place={place} palette={palette} />}
      coverFraction={COVER_FRACTION}
      isTopAligned
      hasDarkCover={palette === "night" && !place.photo}
      leading={<BackButton variant="onCover" />}
      trailing={
        config && (
          <IconButton
            label={t("common.share")}
            icon={Share}
            variant="onCover"
            onPress={sharePlace}
          />
        )
      }
      footer={<AddToPlanButton place={place} />}
      onRefresh={onRefresh}
    >
      <PlaceHeading place={place} />
      <OfflineBanner message={t("places.detail.offline")} />
      {place.isPermanentlyClosed && (
        <Banner tone="danger" message={t("places.detail.permanentlyClosed")} />
      )}
      <View>
        <PlaceStats place={place} />
        <ConfirmNote style={styles.confirmNote} />
        {Boolean(admission) && admission !== priceText && (
          <ListItem
            leading={<IconTile icon={Ticket} />}
            title={t("places.price.admission")}
            subtitle={admission}
          />
        )}
        {!place.isPermanentlyClosed && <WeekHours place={place} />}
        <AddressRow place={place} />
      </View>
      {!place.isPermanentlyClosed && <PlaceRewardTiles place={place} />}
      {Boolean(place.description) && (
        <ThemedText>{place.description}</ThemedText>
      )}
      <PlaceFeatures tags={place.tags} />
      <PlaceLinks place={place} />
      <PlaceSources sources={place.sources} />
    </FullBleedScreen>
  );
};

export default PlaceDetails;

const styles = StyleSheet.create({
  confirmNote: { marginVertical: spacing.sm },
});
