import { useContext } from "react";
import { Image, StyleSheet, View } from "react-native";
import { IsFullBleedContext } from "@context/IsFullBleedContext";
import coverImages from "@generated/covers";
import Illustration from "./Illustration";

/**
 * Fills the box that `style` defines with an illustrated `scene`. `children` appear over it.
 * `crop` is "cover" or "thumbnail". A full-bleed cover is drawn as vectors, to stay sharp.
 */
const Cover = ({ scene, palette = "day", crop = "cover", style, children }) => {
  const isFullBleed = useContext(IsFullBleedContext);
  return (
    <View style={[styles.cover, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {isFullBleed ? (
          <Illustration
            name={scene}
            palette={palette}
            width="100%"
            preserveAspectRatio="xMidYMid slice"
          />
        ) : (
          <Image
            source={coverImages[`${scene}-${palette}-${crop}`]}
            style={styles.image}
          />
        )}
      </View>
      {children}
    </View>
  );
};

export default Cover;

const styles = StyleSheet.create({
  cover: { overflow: "hidden" },
  image: { width: "100%", height: "100%" },
});
