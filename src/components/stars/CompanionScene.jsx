import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Cover from "@components/Cover";

const BACKDROP_WIDTH = 400;
const BACKDROP_HEIGHT = 280;
const GROUND_HEIGHT = 24;
const MAX_HEIGHT_FRACTION = 0.78;
const MAX_WIDTH_FRACTION = 0.8;
// The rest of the square is empty space at the top, which may lie behind the status bar.
const ARTWORK_HEIGHT_FRACTION = 0.94;

/** The meadow cover. `children` fill the largest square that fits on its hill. */
const CompanionScene = ({ palette, children }) => {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const insets = useSafeAreaInsets();
  const marginBottom = Math.max(
    (height * GROUND_HEIGHT) / BACKDROP_HEIGHT,
    GROUND_HEIGHT,
  );
  const size = Math.min(
    height * MAX_HEIGHT_FRACTION,
    width * MAX_WIDTH_FRACTION,
    (height - marginBottom - insets.top) / ARTWORK_HEIGHT_FRACTION,
  );
  // A wide cover crops only the sky, because a centred crop would remove the hill.
  const marginTop = Math.min(
    0,
    height - (width * BACKDROP_HEIGHT) / BACKDROP_WIDTH,
  );

  return (
    <View
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={styles.frame}
    >
      <Cover
        scene="backdrop"
        palette={palette}
        style={[styles.cover, { marginTop }]}
      >
        <View style={{ width: size, height: size, marginBottom }}>
          {children}
        </View>
      </Cover>
    </View>
  );
};

export default CompanionScene;

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  cover: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
});
