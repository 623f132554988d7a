import { useTranslation } from "react-i18next";
import Badge from "@components/Badge";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useChatUsage } from "@hooks/useChatUsage";

const LOW_REMAINING_COUNT = 3;

const UsageBadge = () => {
  const { t } = useTranslation();
  const { data: usage } = useChatUsage();
  const { hasLargeText } = useBreakpoint();
  const keyPrefix = hasLargeText ? "chat.shortUsage" : "chat.usage";

  if (!usage) {
    return null;
  }
  if (usage.remaining === null) {
    return <Badge label={t(`${keyPrefix}.unlimited`)} />;
  }
  return (
    <Badge
      label={t(`${keyPrefix}.remaining`, { count: usage.remaining })}
      tone={usage.remaining <= LOW_REMAINING_COUNT ? "warning" : "info"}
    />
  );
};

export default UsageBadge;
