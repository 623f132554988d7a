import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fixedColors } from "@assets/colors";
import FocusedStatusBar from "@components/FocusedStatusBar";
import HowToPlaySheet from "@components/games/HowToPlaySheet";
import MatchResultSheet from "@components/games/results/MatchResultSheet";
import RoundResultSheet from "@components/games/results/RoundResultSheet";
import { useRoom } from "@hooks/useRoom";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";
import DropZone from "./DropZone";
import LeaveSheet from "./LeaveSheet";
import OtherSeats from "./OtherSeats";
import PanelButton from "./PanelButton";
import PlayerPanel from "./PlayerPanel";
import TableHeader from "./TableHeader";
import TableNotices from "./TableNotices";

// The last move stays visible this long before the result covers it.
const RESULT_DELAY_MS = 800;

/**
 * The screen around either game's table: header, other seats, the user's panel and the sheets.
 * `instruction` is shown during the user's turn, and `actions` until the round ends.
 */
const TableFrame = ({
  subtitle,
  warning,
  instruction,
  tools,
  hand,
  actions,
  children,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { snapshot } = useRoom();
  const [openSheet, setOpenSheet] = useState(null);
  const isFinished = snapshot.status === "finished";
  const hasResult = snapshot.view.revealed !== null;
  const ResultSheet = isFinished ? MatchResultSheet : RoundResultSheet;

  const closeSheet = () => setOpenSheet(null);
  const exitTable = () => {
    closeSheet();
    openTab(navigation, ROUTE_NAMES.GAMES);
  };

  useEffect(() => {
    if (!hasResult) {
      return undefined;
    }
    const timer = setTimeout(
      () => setOpenSheet((sheet) => sheet ?? "result"),
      RESULT_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      setOpenSheet((sheet) => (sheet === "result" ? null : sheet));
    };
  }, [hasResult]);

  const resultButton = (
    <PanelButton
      label={t("games.table.showResult")}
      onPress={() => setOpenSheet("result")}
    />
  );
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <FocusedStatusBar hasDarkBackground />
      <TableHeader
        subtitle={subtitle}
        warning={warning}
        onLeave={isFinished ? exitTable : () => setOpenSheet("leave")}
        onOpenGuide={() => setOpenSheet("guide")}
      />
      <OtherSeats />
      <TableNotices />
      <DropZone style={styles.table}>{children}</DropZone>
      <PlayerPanel
        instruction={instruction}
        tools={tools}
        actions={hasResult ? resultButton : actions}
      >
        {hand}
      </PlayerPanel>
      {openSheet === "guide" && (
        <HowToPlaySheet game={snapshot.game} onClose={closeSheet} />
      )}
      {openSheet === "leave" && (
        <LeaveSheet onExit={exitTable} onClose={closeSheet} />
      )}
      {openSheet === "result" && hasResult && (
        <ResultSheet onExit={exitTable} onClose={closeSheet} />
      )}
    </View>
  );
};

export default TableFrame;

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    overflow: "hidden",
    backgroundColor: fixedColors.gameTable,
  },
  table: { flex: 1 },
});
