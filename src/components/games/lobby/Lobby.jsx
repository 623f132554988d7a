import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { contentColumn, spacing } from "@assets/tokens";
import Button from "@components/Button";
import ConnectionBanner from "@components/games/ConnectionBanner";
import HowToPlaySheet from "@components/games/HowToPlaySheet";
import IconButton from "@components/IconButton";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import Screen from "@components/Screen";
import SectionHeader from "@components/SectionHeader";
import ThemedText from "@components/ThemedText";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useRoom } from "@hooks/useRoom";
import { MAX_SEAT_COUNT } from "@utils/games/rooms";
import { describeRules, formatList, getSeatName } from "@utils/games/roomText";
import LobbyFooter from "./LobbyFooter";
import LobbySeat from "./LobbySeat";
import OpenSeat from "./OpenSeat";
import RoomCodeCard from "./RoomCodeCard";
import RoomRulesSheet from "./RoomRulesSheet";
import SeatSheet from "./SeatSheet";

const Lobby = () => {
  const { t } = useTranslation();
  const { snapshot, isConnected, isLeaving, leaveRoom } = useRoom();
  const { game, seats, options, ownSeatIndex } = snapshot;
  const [openSheet, setOpenSheet] = useState(null);
  const [editedSeatId, setEditedSeatId] = useState(null);
  const editedSeatIndex = seats.findIndex((seat) => seat.id === editedSeatId);
  const canConfigure = seats[ownSeatIndex].isHost && isConnected;
  const closeSheet = () => setOpenSheet(null);

  const names = seats.map((_, seatIndex) => getSeatName(seats, seatIndex));
  useAnnouncement(
    t("games.lobby.seatsAnnouncement", { names: formatList(names, "and") }),
  );

  return (
    <Screen
      hasBackButton
      title={t(`games.names.${game}`)}
      trailing={
        <IconButton
          label={t("games.guide.title")}
          icon={CircleQuestionMark}
          onPress={() => setOpenSheet("guide")}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <ConnectionBanner />
        <RoomCodeCard game={game} code={snapshot.code} />
        <View>
          <SectionHeader
            title={t("games.lobby.seats")}
            trailing={
              <ThemedText variant="bodySmall" color="textSecondary">
                {t("games.lobby.seatCount", {
                  count: seats.length,
                  max: MAX_SEAT_COUNT,
                })}
              </ThemedText>
            }
          />
          {seats.map((seat, seatIndex) => (
            <LobbySeat
              key={seat.id}
              seatIndex={seatIndex}
              onEdit={
                canConfigure && seats.length > 1
                  ? () => setEditedSeatId(seat.id)
                  : undefined
              }
            />
          ))}
          {seats.length < MAX_SEAT_COUNT && (
            <OpenSeat canAddComputer={canConfigure} />
          )}
        </View>
        <ListGroup>
          <ListItem
            icon={SlidersHorizontal}
            title={describeRules(game, options)}
            subtitle={t(
              options.hasHints
                ? "games.options.hintsOn"
                : "games.options.hintsOff",
            )}
            accessibilityHint={
              canConfigure ? t("games.options.change") : undefined
            }
            onPress={canConfigure ? () => setOpenSheet("rules") : undefined}
          />
        </ListGroup>
        <Button
          isCompact
          variant="subtle"
          label={t("games.lobby.leave")}
          disabled={!isConnected}
          isLoading={isLeaving}
          onPress={leaveRoom}
        />
      </ScrollView>
      <LobbyFooter />
      {openSheet === "guide" && (
        <HowToPlaySheet game={game} onClose={closeSheet} />
      )}
      {openSheet === "rules" && <RoomRulesSheet onClose={closeSheet} />}
      {editedSeatIndex >= 0 && (
        <SeatSheet
          seatIndex={editedSeatIndex}
          onClose={() => setEditedSeatId(null)}
        />
      )}
    </Screen>
  );
};

export default Lobby;

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.xs },
});
