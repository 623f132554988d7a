import { useTranslation } from "react-i18next";
import EmptyState from "@components/EmptyState";
import { useAnnouncement } from "@hooks/useAnnouncement";

const NoMatchesState = ({ query }) => {
  const { t } = useTranslation();
  const title = t("places.placeSearch.noMatches.title");
  useAnnouncement(title);

  return (
    <EmptyState
      illustration="no-results"
      title={title}
      message={t("places.placeSearch.noMatches.message", { query })}
    />
  );
};

export default NoMatchesState;
