import { useTranslation } from "react-i18next";
import Badge from "@components/Badge";
import { useChatUsage } from "@hooks/useChatUsage";

const LOW_REMAINING_COUNT = 3;

const UsageBadge = () => {
  const { t } = useTranslation();
  const { data: usage } = useChatUsage();

  if (!usage) {
    return null;
  }
  if (usage.remaining === null) {
    return <Badge label={t("chat.usage.unlimited")} />;
  }
  return (
    <Badge
      label={t("chat.usage.remaining", { count: usage.remaining })}
      tone={usage.remaining <= LOW_REMAINING_COUNT ? "warning" : "info"}
    />
  );
};

export default UsageBadge;
