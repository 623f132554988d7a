import { useRef } from "react";
import { View } from "react-native";
import { DropZoneContext } from "@context/DragContext";

/** A tile dropped inside this view reaches only the `DropTarget`s that the view contains. */
const DropZone = ({ style, children }) => {
  const zoneRef = useRef(null);
  return (
    <View ref={zoneRef} collapsable={false} style={style}>
      <DropZoneContext value={zoneRef}>{children}</DropZoneContext>
    </View>
  );
};

export default DropZone;
