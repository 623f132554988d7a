import Play from "lucide-react-native/icons/play";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Button from "@components/Button";
import ButtonRow from "@components/ButtonRow";
import Card from "@components/Card";
import ErrorBanner from "@components/ErrorBanner";
import Heading from "@components/Heading";
import IconButton from "@components/IconButton";
import ThemedText from "@components/ThemedText";
import { useCreateGameRoom, useSoloSetup } from "@hooks/useGames";
import { useIsOnline } from "@hooks/useIsOnline";
import { createId } from "@utils/createId";
import GameCover from "./GameCover";
import SoloSetupSheet from "./SoloSetupSheet";

const GameCard = ({ game, style }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const creation = useCreateGameRoom();
  const [soloSetup, saveSoloSetup] = useSoloSetup(game);
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const gameName = t(`games.names.${game}`);
  const isSoloRequest = Boolean(creation.variables?.soloOpponents);

  const createRoom = (setup) => {
    setIsSetupOpen(false);
    if (!creation.isPending) {
      creation.mutate({ id: createId(), game, ...setup });
    }
  };

  return (
    <Card elevation="raised" style={style}>
      <GameCover game={game} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Heading variant="title2">{gameName}</Heading>
          <ThemedText variant="bodySmall" color="textSecondary">
            {t("games.home.facts")}
          </ThemedText>
        </View>
        <ButtonRow>
          <Button
            isCompact
            label={t("games.home.playSolo")}
            aria-label={t("games.home.playSoloLabel", { game: gameName })}
            icon={Play}
            disabled={!isOnline}
            isLoading={creation.isPending && isSoloRequest}
            onPress={() => createRoom(soloSetup)}
            style={styles.button}
          />
          <Button
            isCompact
            variant="outline"
            label={t("games.home.createRoom")}
            aria-label={t("games.home.createRoomLabel", { game: gameName })}
            icon={Users}
            disabled={!isOnline}
            isLoading={creation.isPending && !isSoloRequest}
            onPress={() => createRoom()}
            style={styles.button}
          />
        </ButtonRow>
        <ErrorBanner
          error={creation.error}
          onRetry={() => creation.mutate(creation.variables)}
        />
      </View>
      <IconButton
        variant="onCover"
        label={t("games.home.soloOptionsLabel", { game: gameName })}
        icon={SlidersHorizontal}
        onPress={() => setIsSetupOpen(true)}
        style={styles.optionsButton}
      />
      {isSetupOpen && (
        <SoloSetupSheet
          game={game}
          setup={soloSetup}
          onChange={saveSoloSetup}
          onPlay={() => createRoom(soloSetup)}
          onClose={() => setIsSetupOpen(false)}
        />
      )}
    </Card>
  );
};

export default GameCard;

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  button: { paddingHorizontal: spacing.xs },
  optionsButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
});
