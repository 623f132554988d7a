import Database from "lucide-react-native/icons/database";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { sizes } from "@assets/tokens";
import Note from "@components/Note";
import Touchable from "@components/Touchable";
import { joinFacts } from "@utils/placeText";
import SourcesSheet from "./SourcesSheet";

const PlaceSources = ({ sources }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.target}>
        <Note
          icon={Database}
          text={joinFacts(sources.map((source) => source.attribution))}
        />
      </Touchable>
      {isSheetOpen && (
        <SourcesSheet sources={sources} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};

export default PlaceSources;

const styles = StyleSheet.create({ target: { minHeight: sizes.touchTarget } });
