import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ListGroup from "@components/ListGroup";
import SectionHeader from "@components/SectionHeader";
import TextLink from "@components/TextLink";
import RoomRow from "./RoomRow";

const COLLAPSED_ROOM_COUNT = 2;

const ResumableRooms = ({ rooms }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRooms = isExpanded
    ? rooms
    : rooms.slice(0, COLLAPSED_ROOM_COUNT);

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
          <RoomRow key={room.id} room={room} />
        ))}
      </ListGroup>
    </View>
  );
};

export default ResumableRooms;
