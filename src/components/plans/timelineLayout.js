import { spacing } from "@assets/tokens";
import { useBreakpoint } from "@hooks/useBreakpoint";

export const TIME_COLUMN_WIDTH = 42;
export const THUMBNAIL_SIZE = 48;

/** With little room, the time goes above the title instead of in a column of its own. */
export const useTimelineLayout = () => {
  const { isNarrow, hasLargeText } = useBreakpoint();
  const hasTimeColumn = !isNarrow && !hasLargeText;
  return {
    hasTimeColumn,
    thumbnailOffset: hasTimeColumn ? TIME_COLUMN_WIDTH + spacing.md : 0,
  };
};
