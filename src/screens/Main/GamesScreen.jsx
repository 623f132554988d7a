import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@assets/tokens";
import Card from "@components/Card";
import ErrorBanner from "@components/ErrorBanner";
import GameCard from "@components/games/home/GameCard";
import RecordCard from "@components/games/home/RecordCard";
import ResumableRooms from "@components/games/home/ResumableRooms";
import Icon from "@components/Icon";
import ListItem from "@components/ListItem";
import OfflineBanner from "@components/OfflineBanner";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import SectionHeader from "@components/SectionHeader";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useGamesOverview } from "@hooks/useGames";
import { useIsOnline } from "@hooks/useIsOnline";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { GAMES } from "@utils/games/rooms";

const GamesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { isTablet, isPortraitTablet, hasTwoPanes } = useBreakpoint();
  const hasCardRow = isTablet && !isPortraitTablet;
  const isOnline = useIsOnline();
  const overviewQuery = useGamesOverview();
  const { rooms = [], records = [] } = overviewQuery.data ?? {};

  return (
    <Screen
      title={t("common.tabs.Games")}
      headerStyle={hasTwoPanes && styles.wide}
    >
      <ScrollContent
        onRefresh={overviewQuery.refetch}
        style={hasTwoPanes && styles.wide}
      >
        <OfflineBanner message={t("games.offline")} />
        {isOnline && (
          <ErrorBanner
            error={overviewQuery.error}
            onRetry={overviewQuery.refetch}
          />
        )}
        {rooms.length > 0 && <ResumableRooms rooms={rooms} />}
        <View style={[styles.cards, hasCardRow && styles.cardRow]}>
          {GAMES.map((game) => (
            <GameCard
              key={game}
              game={game}
              style={hasCardRow && styles.rowCard}
            />
          ))}
        </View>
        <Card fill="accentSubtle">
          <ListItem
            title={t("games.home.join")}
            subtitle={t("games.home.joinHint")}
            leading={<Icon source={Ticket} size="lg" color="link" />}
            onPress={() => navigation.navigate(ROUTE_NAMES.JOIN_ROOM)}
            style={styles.joinRow}
          />
        </Card>
        {records.length > 0 && <SectionHeader title={t("games.home.record")} />}
        {records.map((record) => (
          <RecordCard key={record.game} record={record} />
        ))}
      </ScrollContent>
    </Screen>
  );
};

export default GamesScreen;

const styles = StyleSheet.create({
  wide: { maxWidth: sizes.maxTwoColumnWidth },
  cards: { gap: spacing.lg, marginBottom: spacing.xs },
  cardRow: { flexDirection: "row", alignItems: "flex-start" },
  rowCard: { flex: 1 },
  joinRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
});
