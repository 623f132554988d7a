import DominoTile from "@components/games/DominoTile";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useRoom, useTurnState } from "@hooks/useRoom";
import { fitFrames, layOutLine } from "@utils/games/dominoLayout";
import { listOtherSeatIndexes } from "@utils/games/rooms";
import { isDouble, listTilesPlayedSince } from "@utils/games/tiles";
import EndBadge from "./EndBadge";
import EndTarget from "./EndTarget";
import MovingPiece from "./MovingPiece";

/** The played tiles and the open ends, zoomed to fit `size`. */
const DominoLayout = ({ turn, size, aspectRatio }) => {
  const { snapshot, pendingAction } = useRoom();
  const { view } = snapshot;
  const { isTablet } = useBreakpoint();
  const [droppedTile, setDroppedTile] = useTurnState(null);
  const { line, selectedTile, targetEnds, playTile } = turn;
  const recentTiles = listTilesPlayedSince(
    view.history,
    (event) => event.seat === view.seat && event.kind === "play",
  );
  const maxUnit = isTablet ? 56 : 38;

  const { tiles, ends } = layOutLine(line, aspectRatio);
  const openEnds =
    line.length === 0
      ? ["lead"]
      : [...new Set(["left", "right", ...Object.keys(view.openEnds)])];
  const frames = [
    ...tiles.map(({ frame }) => frame),
    ...openEnds.flatMap((end) => Object.values(ends[end])),
  ];
  const { unit, projectPoint } = fitFrames(frames, size, maxUnit);

  /** Returns the point, beside its player, from which a tile enters the table. */
  const getOrigin = (tile) => {
    const play = view.history.find((event) => event.playedTiles.includes(tile));
    const otherSeatIndexes = listOtherSeatIndexes(snapshot);
    const column = otherSeatIndexes.indexOf(play?.seat);
    return column < 0
      ? { x: size.width / 2, y: size.height + 2 * maxUnit }
      : {
          x: ((column + 0.5) / otherSeatIndexes.length) * size.width,
          y: -maxUnit,
        };
  };

  const renderEnd = (end) => {
    const { nextFrame, nextDoubleFrame } = ends[end];
    const number = view.openEnds[end];
    if (targetEnds.includes(end)) {
      const frame = isDouble(selectedTile) ? nextDoubleFrame : nextFrame;
      return (
        <EndTarget
          key={end}
          end={end}
          number={number}
          center={projectPoint(frame)}
          width={frame.width * unit}
          height={frame.height * unit}
          isSuggested={end === turn.hintEnd}
          onPress={() => playTile(selectedTile, end)}
          onDrop={() => {
            setDroppedTile(selectedTile);
            playTile(selectedTile, end);
          }}
        />
      );
    }
    const hasBadge =
      number !== undefined && end !== pendingAction?.end && !view.revealed;
    return (
      hasBadge && (
        <EndBadge key={end} number={number} center={projectPoint(nextFrame)} />
      )
    );
  };

  return (
    <>
      {tiles.map(({ tile, numbers, frame }) => (
        <MovingPiece
          key={tile}
          origin={tile === droppedTile ? undefined : getOrigin(tile)}
          center={projectPoint(frame)}
          size={2 * maxUnit}
          scale={unit / maxUnit}
        >
          <DominoTile
            firstNumber={numbers[0]}
            secondNumber={numbers[1]}
            unit={maxUnit}
            isVertical={frame.height > frame.width}
            isHighlighted={recentTiles.includes(tile)}
          />
        </MovingPiece>
      ))}
      {openEnds.map(renderEnd)}
    </>
  );
};

export default DominoLayout;
