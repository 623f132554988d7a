import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Badge from "@components/Badge";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import SectionHeader from "@components/SectionHeader";
import TextLink from "@components/TextLink";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { formatList } from "@utils/games/roomText";
import GameThumbnail from "./GameThumbnail";

const COLLAPSED_ROOM_COUNT = 2;

const ResumableRooms = ({ rooms }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRooms = isExpanded
    ? rooms
    : rooms.slice(0, COLLAPSED_ROOM_COUNT);

  const describePlayers = ({ code, otherPlayerNames }) => {
    if (otherPlayerNames.length > 0) {
      return t("games.home.withPlayers", {
        names: formatList(otherPlayerNames, "and"),
      });
    }
    return code ? t("games.home.roomCode", { code }) : t("games.home.solo");
  };

  const renderStatus = ({ isOwnTurn, status }) => {
    if (isOwnTurn) {
      return <Badge tone="warning" label={t("games.table.turn_own")} />;
    }
    return status === "waiting" ? (
      <Badge label={t("games.home.inLobby")} />
    ) : undefined;
  };

  return (
    <View>
      <SectionHeader
        title={t("games.home.continue")}
        trailing={
          visibleRooms.length < rooms.length && (
            <TextLink
              label={t("common.seeAll")}
              onPress={() => setIsExpanded(true)}
            />
          )
        }
      />
      <ListGroup>
        {visibleRooms.map((room) => (
          <ListItem
            key={room.id}
            title={t(`games.names.${room.game}`)}
            subtitle={describePlayers(room)}
            numberOfLines={2}
            leading={<GameThumbnail game={room.game} />}
            accessory={renderStatus(room)}
            onPress={() =>
              navigation.navigate(ROUTE_NAMES.GAME_ROOM, { roomId: room.id })
            }
          />
        ))}
      </ListGroup>
    </View>
  );
};

export default ResumableRooms;
