import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import BotLevelField from "@components/games/BotLevelField";
import SeatAvatar from "@components/games/SeatAvatar";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import { useRoom } from "@hooks/useRoom";
import { getSeatTitle } from "@utils/games/roomText";

const SeatSheet = ({ seatIndex, onClose }) => {
  const { t } = useTranslation();
  const { snapshot, configureRoom } = useRoom();
  const { id: seatId, name, botLevel } = snapshot.seats[seatIndex];

  const changeSeat = (change) => {
    configureRoom({ seatId, ...change });
    onClose();
  };

  return (
    <BottomSheet
      title={getSeatTitle(snapshot, seatIndex)}
      leading={<SeatAvatar name={name} />}
      onClose={onClose}
    >
      {name === null && (
        <BotLevelField
          value={botLevel}
          onChange={(level) =>
            configureRoom({ type: "set_bot_level", seatId, level })
          }
        />
      )}
      <ListGroup>
        {seatIndex > 0 && (
          <ListItem
            icon={ArrowUp}
            title={t("games.lobby.moveUp")}
            trailing={false}
            onPress={() =>
              changeSeat({ type: "move_seat", index: seatIndex - 1 })
            }
          />
        )}
        {seatIndex < snapshot.seats.length - 1 && (
          <ListItem
            icon={ArrowDown}
            title={t("games.lobby.moveDown")}
            trailing={false}
            onPress={() =>
              changeSeat({ type: "move_seat", index: seatIndex + 1 })
            }
          />
        )}
        {seatIndex !== snapshot.ownSeatIndex && (
          <ListItem
            icon={UserMinus}
            color="danger"
            title={t("games.lobby.remove")}
            trailing={false}
            onPress={() => changeSeat({ type: "remove_seat" })}
          />
        )}
      </ListGroup>
    </BottomSheet>
  );
};

export default SeatSheet;
