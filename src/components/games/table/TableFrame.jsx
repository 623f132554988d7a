import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import HowToPlaySheet from "@components/games/HowToPlaySheet";
import MatchResultSheet from "@components/games/results/MatchResultSheet";
import RoundResultSheet from "@components/games/results/RoundResultSheet";
import { useBackHandler } from "@hooks/useBackHandler";
import { useKeepAwake } from "@hooks/useKeepAwake";
import { useRoom } from "@hooks/useRoom";
import { useTurnSignals } from "@hooks/useTurnSignals";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";
import LeaveSheet from "./LeaveSheet";
import PanelButton from "./PanelButton";
import PlayerPanel from "./PlayerPanel";
import TableHeader from "./TableHeader";
import TableLayout from "./TableLayout";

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
  const isFocused = useIsFocused();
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

  const requestExit = () => (isFinished ? exitTable() : setOpenSheet("leave"));

  useTurnSignals(instruction);
  useKeepAwake(isFocused && !isFinished);
  // On Android, dragging a tile from the edge of the screen is also the back gesture.
  useBackHandler(requestExit, isFocused);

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
    <>
      <TableLayout
        header={
          <TableHeader
            subtitle={subtitle}
            warning={warning}
            onLeave={requestExit}
            onOpenGuide={() => setOpenSheet("guide")}
          />
        }
        panel={
          <PlayerPanel
            instruction={instruction}
            tools={tools}
            actions={hasResult ? resultButton : actions}
          >
            {hand}
          </PlayerPanel>
        }
      >
        {children}
      </TableLayout>
      {openSheet === "guide" && (
        <HowToPlaySheet game={snapshot.game} onClose={closeSheet} />
      )}
      {openSheet === "leave" && (
        <LeaveSheet onExit={exitTable} onClose={closeSheet} />
      )}
      {openSheet === "result" && hasResult && (
        <ResultSheet onExit={exitTable} onClose={closeSheet} />
      )}
    </>
  );
};

export default TableFrame;
