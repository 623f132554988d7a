import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import EmptyState from "@components/EmptyState";
import LoadingIndicator from "@components/LoadingIndicator";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import Skeleton from "@components/Skeleton";
import SkeletonRows from "@components/SkeletonRows";
import { useIsOnline } from "@hooks/useIsOnline";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";

/** Stands in for a room that has not loaded or whose connection has ended. */
const RoomUnavailable = ({ isConnecting, closeReason, onReconnect }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (isConnecting && isOnline) {
    return (
      <Screen hasBackButton title={t("games.connection.connecting")}>
        <ScrollContent>
          <LoadingIndicator>
            <Skeleton height={200} radius="xl" />
            <SkeletonRows />
          </LoadingIndicator>
        </ScrollContent>
      </Screen>
    );
  }

  const reason = closeReason ?? "unreachable";
  const isOffline = !isOnline && !closeReason;
  const canReconnect = closeReason === "replaced";
  return (
    <Screen hasBackButton>
      <ScrollContent>
        <EmptyState
          illustration={closeReason ? "no-results" : "offline"}
          title={t(
            isOffline
              ? "common.offline.title"
              : `games.connection.${reason}.title`,
          )}
          message={t(
            isOffline ? "games.offline" : `games.connection.${reason}.message`,
          )}
        >
          {canReconnect && (
            <Button
              label={t("games.connection.playHere")}
              onPress={onReconnect}
            />
          )}
          <Button
            label={t("games.backToGames")}
            variant={canReconnect ? "outline" : "primary"}
            onPress={() => openTab(navigation, ROUTE_NAMES.GAMES)}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
};

export default RoomUnavailable;
