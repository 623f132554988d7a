import Bot from "lucide-react-native/icons/bot";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radii, sizes } from "@assets/tokens";
import Chip from "@components/Chip";
import Icon from "@components/Icon";
import IconButton from "@components/IconButton";
import ListItem from "@components/ListItem";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useRoom } from "@hooks/useRoom";
import { useThemedStyles } from "@hooks/useTheme";

const OpenSeat = ({ canAddComputer }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { configureRoom } = useRoom();
  const { isNarrow, hasLargeText } = useBreakpoint();
  const AddButton = isNarrow || hasLargeText ? IconButton : Chip;

  return (
    <ListItem
      title={t("games.lobby.openSeat")}
      subtitle={t("games.lobby.waitingForFriend")}
      leading={
        <View style={styles.circle}>
          <Icon source={UserPlus} color="textSecondary" />
        </View>
      }
      trailing={
        canAddComputer && (
          <AddButton
            label={t("games.lobby.addComputer")}
            icon={Bot}
            onPress={() => configureRoom({ type: "add_bot", level: "medium" })}
          />
        )
      }
    />
  );
};

export default OpenSeat;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    circle: {
      alignItems: "center",
      justifyContent: "center",
      width: sizes.touchTarget,
      aspectRatio: 1,
      borderRadius: radii.full,
      borderWidth: 1,
      borderStyle: "dashed",
      borderColor: colors.borderStrong,
    },
  });
