import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { contentColumn, spacing } from "@assets/tokens";
import Button from "@components/Button";
import ConnectionBanner from "@components/games/ConnectionBanner";
import HowToPlaySheet from "@components/games/HowToPlaySheet";
import IconButton from "@components/IconButton";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import Screen from "@components/Screen";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useRoom } from "@hooks/useRoom";
import { describeRules } from "@utils/games/roomText";
import LobbyFooter from "./LobbyFooter";
import LobbySeats from "./LobbySeats";
import RoomCodeCard from "./RoomCodeCard";
import RoomRulesSheet from "./RoomRulesSheet";

const Lobby = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isLandscapePhone } = useBreakpoint();
  const { snapshot, isConnected, isLeaving, leaveRoom } = useRoom();
  const { game, seats, options, ownSeatIndex } = snapshot;
  const [openSheet, setOpenSheet] = useState(null);
  const canConfigure = seats[ownSeatIndex].isHost && isConnected;
  const closeSheet = () => setOpenSheet(null);
  const codeCard = <RoomCodeCard game={game} code={snapshot.code} />;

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
      <View style={styles.columns}>
        {isLandscapePhone && (
          <ScrollView
            style={styles.column}
            contentContainerStyle={styles.sideContent}
          >
            <View style={styles.content}>{codeCard}</View>
            <LobbyFooter />
          </ScrollView>
        )}
        <ScrollView
          style={styles.column}
          contentContainerStyle={[
            styles.content,
            isLandscapePhone && { paddingBottom: insets.bottom },
          ]}
        >
          <ConnectionBanner />
          {!isLandscapePhone && codeCard}
          <LobbySeats canConfigure={canConfigure} />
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
      </View>
      {!isLandscapePhone && <LobbyFooter />}
      {openSheet === "guide" && (
        <HowToPlaySheet game={game} onClose={closeSheet} />
      )}
      {openSheet === "rules" && <RoomRulesSheet onClose={closeSheet} />}
    </Screen>
  );
};

export default Lobby;

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  column: { flex: 1 },
  sideContent: { flexGrow: 1, justifyContent: "space-between" },
  content: { ...contentColumn, gap: spacing.sm, paddingTop: spacing.xs },
});
