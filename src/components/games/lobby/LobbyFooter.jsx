import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { contentColumn, spacing } from "@assets/tokens";
import Button from "@components/Button";
import Note from "@components/Note";
import { useRoom } from "@hooks/useRoom";
import { MAX_SEAT_COUNT, MIN_SEAT_COUNT } from "@utils/games/rooms";

const LobbyFooter = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { snapshot, isConnected, pendingCommand, sendCommand } = useRoom();
  const { seats, options, ownSeatIndex } = snapshot;

  const getNextStep = () => {
    const missingCount =
      (options.hasPartners ? MAX_SEAT_COUNT : MIN_SEAT_COUNT) - seats.length;
    if (!seats[ownSeatIndex].isReady) {
      return { label: t("games.results.playAgain"), type: "request_rematch" };
    }
    if (missingCount > 0) {
      return {
        label: t("games.lobby.missingPlayers", { count: missingCount }),
      };
    }
    if (seats[ownSeatIndex].isHost) {
      return {
        label: t("games.lobby.start", { count: seats.length }),
        type: "start_game",
      };
    }
    const isEveryoneReady = seats.every((seat) => seat.isReady);
    return {
      label: t(
        isEveryoneReady
          ? "games.lobby.waitingForHost"
          : "games.lobby.waitingForRematch",
      ),
    };
  };

  const { label, type } = getNextStep();
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom: Math.max(insets.bottom, spacing.lg) },
      ]}
    >
      <Note text={t("games.lobby.awayNote")} />
      <Button
        label={label}
        disabled={!type || !isConnected}
        isLoading={Boolean(type) && pendingCommand?.type === type}
        onPress={() => sendCommand({ type })}
      />
    </View>
  );
};

export default LobbyFooter;

const styles = StyleSheet.create({
  footer: { ...contentColumn, gap: spacing.md, paddingTop: spacing.sm },
});
