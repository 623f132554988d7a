import { useTranslation } from "react-i18next";
import Screen from "@components/Screen";
import PagedActivityList from "@components/stars/PagedActivityList";
import StarEventRow from "@components/stars/StarEventRow";
import { useStarEvents } from "@hooks/useStars";

const StarHistoryScreen = () => {
  const { t } = useTranslation();
  const eventsQuery = useStarEvents();

  return (
    <Screen hasBackButton title={t("stars.history.title")}>
      <PagedActivityList
        query={eventsQuery}
        items={eventsQuery.data ?? []}
        renderItem={({ item }) => <StarEventRow event={item} />}
        emptyTitle={t("stars.history.emptyTitle")}
        emptyMessage={t("stars.history.emptyMessage")}
      />
    </Screen>
  );
};

export default StarHistoryScreen;
