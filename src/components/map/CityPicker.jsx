import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { contentColumn, spacing } from "@assets/tokens";
import Button from "@components/Button";
import FormLayout from "@components/FormLayout";
import Heading from "@components/Heading";
import Illustration from "@components/Illustration";
import CityResults from "@components/places/CityResults";
import Screen from "@components/Screen";
import SearchField from "@components/SearchField";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useEnableLocation } from "@hooks/useEnableLocation";
import { useTheme } from "@hooks/useTheme";

/** Replaces the map while there is neither a position nor a chosen city. */
const CityPicker = ({ onSelect }) => {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { isShort } = useBreakpoint();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { message, action } = useEnableLocation();
  const [text, setText] = useState("");
  const isSearching = isKeyboardVisible || text !== "";

  return (
    <Screen title={t("common.tabs.Map")}>
      <FormLayout contentStyle={styles.content}>
        {!isSearching && (
          <View style={styles.introduction}>
            {!isShort && (
              <Illustration
                name="location-off"
                palette={isDark ? "dimmed" : "day"}
                width={220}
                height={165}
              />
            )}
            <Heading variant="title2" align="center">
              {t("map.pickCity")}
            </Heading>
            <ThemedText color="textSecondary" align="center">
              {message}
            </ThemedText>
          </View>
        )}
        <SearchField
          placeholder={t("places.citySearch.placeholder")}
          value={text}
          onChangeText={setText}
        />
        {!isSearching && (
          <Button isCompact variant="muted" icon={LocateFixed} {...action} />
        )}
        <CityResults text={text} onSelect={onSelect} />
      </FormLayout>
    </Screen>
  );
};

export default CityPicker;

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.md },
  introduction: {
    alignItems: "center",
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
