import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import SectionHeader from "@components/SectionHeader";
import ThemedText from "@components/ThemedText";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { useRoom } from "@hooks/useRoom";
import { MAX_SEAT_COUNT } from "@utils/games/rooms";
import { formatList, getSeatName } from "@utils/games/roomText";
import LobbySeat from "./LobbySeat";
import OpenSeat from "./OpenSeat";
import SeatSheet from "./SeatSheet";

const LobbySeats = ({ canConfigure }) => {
  const { t } = useTranslation();
  const { seats } = useRoom().snapshot;
  const [editedSeatId, setEditedSeatId] = useState(null);
  const editedSeatIndex = seats.findIndex((seat) => seat.id === editedSeatId);
  const canEditSeats = canConfigure && seats.length > 1;

  const names = seats.map((_, seatIndex) => getSeatName(seats, seatIndex));
  useAnnouncement(
    t("games.lobby.seatsAnnouncement", { names: formatList(names, "and") }),
  );

  return (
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
          onEdit={canEditSeats ? () => setEditedSeatId(seat.id) : undefined}
        />
      ))}
      {seats.length < MAX_SEAT_COUNT && (
        <OpenSeat canAddComputer={canConfigure} />
      )}
      {editedSeatIndex >= 0 && (
        <SeatSheet
          seatIndex={editedSeatIndex}
          onClose={() => setEditedSeatId(null)}
        />
      )}
    </View>
  );
};

export default LobbySeats;
