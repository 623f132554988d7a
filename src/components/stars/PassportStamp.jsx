import Compass from "lucide-react-native/icons/compass";
import Feather from "lucide-react-native/icons/feather";
import Plane from "lucide-react-native/icons/plane";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { tones } from "@assets/colors";
import { spacing } from "@assets/tokens";
import Icon from "@components/Icon";
import ThemedText from "@components/ThemedText";
import { useTheme } from "@hooks/useTheme";
import { formatCalendarDate } from "@utils/dates";

const STAMP_SIZE = 124;
const MAX_ONE_LINE_NAME_LENGTH = 9;
const STAMP_TONES = ["info", "danger", "success", "warning"];
const STAMP_DESIGNS = [
  {
    outline: "M0 -48a48 48 0 1 0 0 96a48 48 0 1 0 0 -96Z",
    icon: Plane,
    rotate: "-7deg",
  },
  {
    outline: "M-36 -42h72l10 10v64l-10 10h-72l-10 -10v-64Z",
    icon: Compass,
    rotate: "4deg",
  },
  {
    outline: "M-45 36v-42a45 42 0 0 1 90 0v42q0 8 -8 8h-74q-8 0 -8 -8Z",
    icon: Feather,
    rotate: "-3deg",
  },
];

/** `number` counts the user's stamps from the first, so each keeps its look as more are added. */
const PassportStamp = ({ stamp: { city, firstVisitDate }, number }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { outline, icon, rotate } =
    STAMP_DESIGNS[number % STAMP_DESIGNS.length];
  const { foreground, background } =
    tones[STAMP_TONES[number % STAMP_TONES.length]];
  const date = formatCalendarDate(firstVisitDate, "d MMM yyyy");
  const isNameLong = city.name.length > MAX_ONE_LINE_NAME_LENGTH;
  const textProps = {
    color: foreground,
    align: "center",
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    allowFontScaling: false,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t("stars.passport.stamp", {
        city: city.name,
        country: city.countryName,
        date,
      })}
      style={[styles.stamp, { transform: [{ rotate }] }]}
    >
      <Svg width={STAMP_SIZE} height={STAMP_SIZE} viewBox="-50 -50 100 100">
        <Path
          d={outline}
          fill={colors[background]}
          stroke={colors[foreground]}
          strokeWidth={1.8}
        />
        <Path
          d={outline}
          transform="scale(0.91)"
          fill="none"
          stroke={colors[foreground]}
          strokeWidth={0.9}
          strokeDasharray="2 2.5"
        />
      </Svg>
      <View style={styles.text}>
        <Icon source={icon} size="sm" color={foreground} />
        <ThemedText
          {...textProps}
          variant={isNameLong ? "label" : "title3"}
          numberOfLines={isNameLong ? 2 : 1}
        >
          {city.name}
        </ThemedText>
        <ThemedText variant="captionStrong" {...textProps}>
          {date}
        </ThemedText>
        <ThemedText variant="caption" style={styles.countryCode} {...textProps}>
          {city.countryCode}
        </ThemedText>
      </View>
    </View>
  );
};

export default PassportStamp;

const styles = StyleSheet.create({
  stamp: { width: STAMP_SIZE, height: STAMP_SIZE },
  text: {
    position: "absolute",
    inset: spacing.md,
    alignItems: "center",
    justifyContent: "center",
  },
  countryCode: { letterSpacing: 2 },
});
