import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Heading from "@components/Heading";
import Illustration from "@components/Illustration";
import ThemedText from "@components/ThemedText";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useConfig } from "@hooks/useConfig";
import { useProfile } from "@hooks/useProfile";
import StarterCard from "./StarterCard";

const listStarters = (hasEsimStore) => [
  { name: "table", scene: "restaurant", palette: "dusk" },
  { name: "ride", scene: "ride", palette: "day" },
  { name: "trip", scene: "destination-city", palette: "dawn" },
  hasEsimStore
    ? { name: "esim", scene: "tour", palette: "night" }
    : { name: "coffee", scene: "cafe", palette: "night" },
];

/** The empty thread: a greeting and four requests to try. */
const ChatWelcome = ({ canSend, onSend }) => {
  const { t } = useTranslation();
  const [firstName] = useProfile().displayName.split(" ");
  const { data: config } = useConfig();
  const { hasLargeText, isLandscapePhone, isShort } = useBreakpoint();

  return (
    <View style={styles.content}>
      <View style={styles.greeting}>
        <View style={styles.greetingText}>
          <Heading numberOfLines={3}>
            {t("chat.welcome.title", { name: firstName })}
          </Heading>
          <ThemedText color="textSecondary">
            {t("chat.welcome.message")}
          </ThemedText>
        </View>
        {!isLandscapePhone && !hasLargeText && (
          <Illustration name="stage-3-fledgling" width={isShort ? 96 : 160} />
        )}
      </View>
      <View style={styles.starters}>
        {listStarters(config?.hasEsimStore).map(({ name, ...artwork }) => {
          const text = t(`chat.welcome.starters.${name}.text`);
          return (
            <StarterCard
              key={name}
              title={t(`chat.welcome.starters.${name}.title`)}
              text={text}
              disabled={!canSend}
              onPress={() => onSend(text)}
              {...artwork}
            />
          );
        })}
      </View>
    </View>
  );
};

export default ChatWelcome;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.md,
  },
  greeting: { flexDirection: "row", alignItems: "center" },
  greetingText: { flex: 1, gap: spacing.tight },
  starters: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});
