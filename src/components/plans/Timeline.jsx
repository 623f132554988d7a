import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { selectRowPalettes } from "@assets/illustrations";
import DraggableRow from "./DraggableRow";
import TimelineItem from "./TimelineItem";
import TravelLeg from "./TravelLeg";

const INDEX_STEPS_BY_ACTION = { moveUp: -1, moveDown: 1 };

/** The items of `day`. `onMove(item, index)` is given only if the user can reorder them. */
const Timeline = ({
  day,
  dragOrder,
  currentItemId,
  canOpen,
  onOpen,
  onMove,
}) => {
  const { t } = useTranslation();
  const { items } = day;
  const palettes = selectRowPalettes(
    items.map((item) => (item.place ?? item).id),
  );
  const stops = items.filter((item) => item.place);
  const canReorder = Boolean(onMove) && items.length > 1;

  const getScreenReaderProps = (item, index) => ({
    accessibilityActions: Object.entries(INDEX_STEPS_BY_ACTION)
      .filter(([, step]) => items[index + step])
      .map(([name]) => ({ name, label: t(`plans.item.${name}`) })),
    onAccessibilityAction: ({ nativeEvent }) =>
      onMove(item, index + INDEX_STEPS_BY_ACTION[nativeEvent.actionName]),
  });

  return (
    <View role="list">
      {items.map((item, index) => (
        <DraggableRow
          key={item.id}
          dragOrder={dragOrder}
          id={item.id}
          index={index}
        >
          {(handle) => (
            <>
              {index > 0 && (
                <TravelLeg
                  leg={item.leg}
                  isHidden={dragOrder.draggedId !== null}
                />
              )}
              <TimelineItem
                item={item}
                date={day.date}
                palette={palettes[index]}
                stopNumber={stops.indexOf(item) + 1}
                isCurrent={item.id === currentItemId}
                isDragged={item.id === dragOrder.draggedId}
                handle={canReorder && handle}
                onPress={
                  canOpen(item)
                    ? () => onOpen(item, palettes[index])
                    : undefined
                }
                {...(canReorder && getScreenReaderProps(item, index))}
              />
            </>
          )}
        </DraggableRow>
      ))}
    </View>
  );
};

export default Timeline;
