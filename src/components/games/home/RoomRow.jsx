import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Badge from "@components/Badge";
import ListItem from "@components/ListItem";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { isSolo } from "@utils/games/rooms";
import {
  describeOpponents,
  describeProgress,
  formatSoloTitle,
} from "@utils/games/summaryText";
import GameThumbnail from "./GameThumbnail";

const RoomRow = ({ room }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowProps = {
    leading: <GameThumbnail game={room.game} />,
    onPress: () =>
      navigation.navigate(ROUTE_NAMES.GAME_ROOM, { roomId: room.id }),
  };

  if (isSolo(room)) {
    return (
      <ListItem
        title={formatSoloTitle(room)}
        subtitle={`${describeOpponents(room)}\n${describeProgress(room)}`}
        {...rowProps}
      />
    );
  }

  const status = room.progress ? (
    room.progress.isOwnTurn && (
      <Badge tone="warning" label={t("games.table.turn_own")} />
    )
  ) : (
    <Badge label={t("games.home.inLobby")} />
  );

  return (
    <ListItem
      title={t(`games.names.${room.game}`)}
      subtitle={describeOpponents(room)}
      numberOfLines={2}
      accessory={status}
      {...rowProps}
    />
  );
};

export default RoomRow;
