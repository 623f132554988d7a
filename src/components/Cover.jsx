import { StyleSheet, View } from "react-native";
import Illustration from "./Illustration";

/** Fills the box that `style` defines with an illustrated `scene`. `children` appear over it. */
const Cover = ({
  scene,
  palette,
  viewBox = "0 0 400 280",
  style,
  children,
}) => (
  <View style={[styles.cover, style]}>
    <View style={StyleSheet.absoluteFill}>
      <Illustration
        name={scene}
        palette={palette}
        width="100%"
        viewBox={viewBox}
        preserveAspectRatio="xMidYMid slice"
      />
    </View>
    {children}
  </View>
);

export default Cover;

const styles = StyleSheet.create({ cover: { overflow: "hidden" } });
