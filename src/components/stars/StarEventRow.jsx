import { useTranslation } from "react-i18next";
import IconTile from "@components/IconTile";
import ListItem from "@components/ListItem";
import ThemedText from "@components/ThemedText";
import { formatRecentDate } from "@utils/formatRecentDate";
import { EVENT_ICONS } from "./eventIcons";

const StarEventRow = ({ event: { kind, points, subjectName, createdAt } }) => {
  const { t } = useTranslation();
  const title =
    kind === "referral"
      ? t("stars.history.friendJoined", {
          name: subjectName ?? t("stars.history.unnamedFriend"),
        })
      : subjectName;

  return (
    <ListItem
      accessible
      title={title}
      subtitle={t(`stars.history.kinds.${kind}`, {
        date: formatRecentDate(createdAt),
      })}
      numberOfLines={2}
      leading={<IconTile icon={EVENT_ICONS[kind]} />}
      trailing={
        <ThemedText variant="bodyStrong" color="success">
          {t("stars.gain", { points })}
        </ThemedText>
      }
    />
  );
};

export default StarEventRow;
