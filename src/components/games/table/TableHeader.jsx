import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import IconButton from "@components/IconButton";
import { useRoom } from "@hooks/useRoom";
import TableText from "./TableText";

const TableHeader = ({ subtitle, warning, onLeave, onOpenGuide }) => {
  const { t } = useTranslation();
  const { game } = useRoom().snapshot;

  return (
    <View style={styles.header}>
      <IconButton
        variant="onGameTable"
        label={t("games.leave.open")}
        icon={X}
        onPress={onLeave}
      />
      <View style={styles.titles}>
        <TableText role="heading" variant="title3" color="white">
          {t(`games.names.${game}`)}
        </TableText>
        <TableText variant="caption" color="textOnGameTable">
          {subtitle}
          {warning && (
            <TableText
              variant="captionStrong"
              color="star"
            >{` · ${warning}`}</TableText>
          )}
        </TableText>
      </View>
      <IconButton
        variant="onGameTable"
        label={t("games.guide.title")}
        icon={CircleQuestionMark}
        onPress={onOpenGuide}
      />
    </View>
  );
};

export default TableHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  titles: { flex: 1, alignItems: "center" },
});
