import Dices from "lucide-react-native/icons/dices";
import Luggage from "lucide-react-native/icons/luggage";
import MapIcon from "lucide-react-native/icons/map";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Sun from "lucide-react-native/icons/sun";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { fontFamilies } from "@assets/fonts";
import { spacing } from "@assets/tokens";
import Icon from "@components/Icon";
import ThemedText from "@components/ThemedText";
import Touchable from "@components/Touchable";
import { ROUTE_NAMES } from "./routeNames";

const TAB_ICONS = {
  [ROUTE_NAMES.TODAY]: Sun,
  [ROUTE_NAMES.MAP]: MapIcon,
  [ROUTE_NAMES.CHAT]: MessageCircle,
  [ROUTE_NAMES.PLANS]: Luggage,
  [ROUTE_NAMES.GAMES]: Dices,
};

const TabButton = ({ route, navigation, isActive, style }) => {
  const { t } = useTranslation();
  const label = t(`common.tabs.${route.name}`);
  const color = isActive ? "text" : "textOnAccent";

  const selectTab = () => {
    navigation.emit({ type: "tabPress", target: route.key });
    if (!isActive) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={selectTab}
      style={[styles.button, style]}
    >
      <Icon
        source={TAB_ICONS[route.name]}
        size="lg"
        color={color}
        fill={isActive ? "background" : "transparent"}
      />
      <ThemedText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={isActive && styles.activeLabel}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
};

export default TabButton;

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  activeLabel: { fontFamily: fontFamilies.bold },
});
