import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import TextLink from "@components/TextLink";
import { useRoom } from "@hooks/useRoom";
import { listStandings } from "@utils/games/results";
import DrawOrder from "./DrawOrder";
import StandingRow from "./StandingRow";

/** Every seat's score and revealed hand, with the draw order on request. */
const Standings = () => {
  const { t } = useTranslation();
  const { snapshot } = useRoom();
  const [isDrawOrderShown, setIsDrawOrderShown] = useState(false);
  const hasDrawOrder = snapshot.view.revealed.drawOrder.length > 0;

  return (
    <View style={styles.list}>
      {listStandings(snapshot).map((standing) => (
        <StandingRow key={standing.seatIndex} standing={standing} />
      ))}
      {isDrawOrderShown && <DrawOrder />}
      {hasDrawOrder && !isDrawOrderShown && (
        <TextLink
          label={t("games.results.showDrawOrder")}
          onPress={() => setIsDrawOrderShown(true)}
          style={styles.link}
        />
      )}
    </View>
  );
};

export default Standings;

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  link: { alignSelf: "center" },
});
