import Trophy from "lucide-react-native/icons/trophy";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Badge from "@components/Badge";
import Banner from "@components/Banner";
import BottomSheet from "@components/BottomSheet";
import Button from "@components/Button";
import ConnectionBanner from "@components/games/ConnectionBanner";
import Heading from "@components/Heading";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useRoom } from "@hooks/useRoom";
import { describeMatch } from "@utils/games/results";
import { MAX_SEAT_COUNT } from "@utils/games/rooms";
import { getSeatName } from "@utils/games/roomText";
import ResultArtwork from "./ResultArtwork";
import Standings from "./Standings";

const MatchResultSheet = ({ onExit, onClose }) => {
  const { t } = useTranslation();
  const { isShort, isLandscapePhone } = useBreakpoint();
  const { snapshot, isConnected, pendingCommand, sendCommand } = useRoom();
  const { seats, rematchRequesterName } = snapshot;
  const { hasWon, title, summary } = describeMatch(snapshot);
  const isCrowded = isShort || seats.length === MAX_SEAT_COUNT;
  const totalWinCount = seats.reduce((total, seat) => total + seat.winCount, 0);
  const isRematch = totalWinCount > snapshot.view.winnerSeats.length;
  const tally = seats
    .map((seat, index) => `${getSeatName(seats, index)} ${seat.winCount}`)
    .join(" · ");
  const artwork = <ResultArtwork hasWon={hasWon} size={isCrowded ? 84 : 144} />;

  return (
    <BottomSheet
      label={title}
      onClose={onClose}
      footer={
        <>
          {isLandscapePhone && artwork}
          <ConnectionBanner />
          {Boolean(rematchRequesterName) && (
            <Banner
              icon={Users}
              title={t("games.results.rematchRequest", {
                name: rematchRequesterName,
              })}
            />
          )}
          <Button
            isCompact={isShort}
            label={t("games.results.playAgain")}
            disabled={!isConnected}
            isLoading={pendingCommand?.type === "request_rematch"}
            onPress={() => sendCommand({ type: "request_rematch" })}
          />
          <Button
            isCompact={isShort}
            variant="outline"
            label={t("games.backToGames")}
            onPress={onExit}
          />
        </>
      }
    >
      <View style={styles.header}>
        {!isLandscapePhone && artwork}
        <Heading variant={isCrowded ? "title1" : "display"} align="center">
          {title}
        </Heading>
        <ThemedText color="textSecondary" align="center">
          {summary}
        </ThemedText>
        {isRematch && (
          <Badge
            icon={Trophy}
            tone="warning"
            label={t("games.results.tally", { tally })}
            style={styles.tally}
          />
        )}
      </View>
      <Standings />
    </BottomSheet>
  );
};

export default MatchResultSheet;

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  tally: { alignSelf: "center", maxWidth: "100%" },
});
