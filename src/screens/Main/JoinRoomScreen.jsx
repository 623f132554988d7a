import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { joinGameRoom } from "@api/services/gameService";
import Button from "@components/Button";
import CodeInput from "@components/CodeInput";
import FormScreen from "@components/FormScreen";
import Heading from "@components/Heading";
import OfflineBanner from "@components/OfflineBanner";
import ThemedText from "@components/ThemedText";
import { useIsOnline } from "@hooks/useIsOnline";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { extractRoomCode, ROOM_CODE_LENGTH } from "@utils/games/rooms";
import { getErrorMessage } from "@utils/getErrorMessage";

const JoinRoomScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [code, setCode] = useState("");
  const linkCode = extractRoomCode(route.params?.code ?? "");

  const {
    mutate: joinRoom,
    reset: clearError,
    error,
    isPending,
  } = useMutation({
    mutationFn: joinGameRoom,
    // A link can open this screen above a room, whose connection a second screen would close.
    onSuccess: ({ roomId }) =>
      navigation.popTo(ROUTE_NAMES.GAME_ROOM, { roomId }),
  });

  useEffect(() => {
    if (linkCode) {
      setCode(linkCode);
      joinRoom(linkCode);
    }
  }, [joinRoom, linkCode]);

  const changeCode = (text) => {
    const enteredCode = extractRoomCode(text);
    if (enteredCode === code || isPending) {
      return;
    }
    setCode(enteredCode);
    clearError();
    if (enteredCode.length === ROOM_CODE_LENGTH) {
      joinRoom(enteredCode);
    }
  };

  return (
    <FormScreen
      footer={
        <Button
          label={t("games.join.submit")}
          disabled={code.length < ROOM_CODE_LENGTH || !isOnline}
          isLoading={isPending}
          onPress={() => joinRoom(code)}
        />
      }
    >
      <Heading variant="display">{t("games.join.title")}</Heading>
      <ThemedText color="textSecondary">{t("games.join.message")}</ThemedText>
      <CodeInput
        label={t("games.join.label")}
        length={ROOM_CODE_LENGTH}
        value={code}
        error={error && getErrorMessage(error)}
        autoCapitalize="characters"
        autoComplete="off"
        autoFocus={!linkCode}
        onChangeText={changeCode}
      />
      <OfflineBanner message={t("games.offline")} />
    </FormScreen>
  );
};

export default JoinRoomScreen;
