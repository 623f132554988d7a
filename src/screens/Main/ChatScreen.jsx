import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import AnswerMap from "@components/chat/AnswerMap";
import Conversation from "@components/chat/Conversation";
import UsageBadge from "@components/chat/UsageBadge";
import Screen from "@components/Screen";
import { MapPaneContext } from "@context/MapPaneContext";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useChatMessages } from "@hooks/useChatMessages";
import { useMapPane } from "@hooks/useMapPane";
import { useThemedStyles } from "@hooks/useTheme";

const ChatScreen = () => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { hasTwoPanes } = useBreakpoint();
  const messagesQuery = useChatMessages();
  const mapPane = useMapPane(messagesQuery.data);

  return (
    <MapPaneContext value={hasTwoPanes ? mapPane : null}>
      <View style={styles.panes}>
        <KeyboardAvoidingView behavior="padding" style={styles.chatPane}>
          <Screen title={t("common.tabs.Chat")} trailing={<UsageBadge />}>
            <View style={styles.divider} />
            <Conversation query={messagesQuery} />
          </Screen>
        </KeyboardAvoidingView>
        {hasTwoPanes && (
          <AnswerMap
            places={mapPane.places}
            selectedPlaceId={mapPane.selectedPlaceId}
            onSelectPlace={mapPane.selectPlace}
          />
        )}
      </View>
    </MapPaneContext>
  );
};

export default ChatScreen;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    panes: {
      flex: 1,
      flexDirection: "row",
      backgroundColor: colors.background,
    },
    chatPane: { flex: 3 },
    divider: { height: 1, backgroundColor: colors.border },
  });
