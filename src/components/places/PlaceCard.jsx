import { useNavigation } from "@react-navigation/native";
import MapIcon from "lucide-react-native/icons/map";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@assets/tokens";
import Button from "@components/Button";
import Card from "@components/Card";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useOpenPlace } from "@hooks/useOpenPlace";
import { useThemedStyles } from "@hooks/useTheme";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";
import AddToPlanButton from "./AddToPlanButton";
import CompactHeader from "./CompactHeader";
import ConfirmNote from "./ConfirmNote";
import CoverHeader from "./CoverHeader";
import ReservationPanel from "./ReservationPanel";

/**
 * `variant` is "carousel" (in Chat) or "compact" (over a map, closable with `onClose`).
 * `visitAt` is an ISO time that prefills Add to Plan. `onOpenInMap` replaces opening the Map tab.
 */
const PlaceCard = ({
  place,
  palette,
  variant = "carousel",
  visitAt,
  partySize,
  isTableRequest = false,
  isSelected = false,
  hasActions = true,
  onOpenInMap,
  onClose,
  style,
}) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const openPlace = useOpenPlace();
  const { isLandscapePhone } = useBreakpoint();
  const isCompact = variant === "compact";
  const hasReservationPanel = isTableRequest || place.category === "driver";
  const CardHeader =
    isCompact || isLandscapePhone ? CompactHeader : CoverHeader;

  const openDetails = () => openPlace(place, palette);
  const openInMap = () =>
    onOpenInMap
      ? onOpenInMap(place)
      : openTab(navigation, ROUTE_NAMES.MAP, { placeId: place.id });
  const secondaryAction = isCompact
    ? { label: t("places.details"), onPress: openDetails }
    : { label: t("places.openInMap"), icon: MapIcon, onPress: openInMap };

  return (
    <Card elevation={isCompact ? "floating" : "raised"} style={style}>
      <CardHeader
        place={place}
        palette={palette}
        hasShortCover={hasReservationPanel}
        onPress={openDetails}
        onClose={onClose}
      />
      <View style={styles.footer}>
        {hasReservationPanel && (
          <ReservationPanel
            place={place}
            partySize={isTableRequest ? partySize : null}
          />
        )}
        {hasActions && (
          <View style={styles.actions}>
            <Button
              isCompact
              variant="outline"
              style={styles.action}
              {...secondaryAction}
            />
            <AddToPlanButton
              isCompact
              place={place}
              visitAt={visitAt}
              style={styles.action}
            />
          </View>
        )}
        <ConfirmNote />
      </View>
      {isSelected && <View style={styles.selectionOutline} />}
    </Card>
  );
};

export default PlaceCard;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    footer: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
    actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    action: { flexGrow: 1, minWidth: "45%", paddingHorizontal: spacing.tight },
    selectionOutline: {
      position: "absolute",
      inset: 0,
      borderRadius: radii.lg - 1,
      borderWidth: 2,
      borderColor: colors.primary,
      pointerEvents: "none",
    },
  });
