import { useTranslation } from "react-i18next";
import { selectPalette } from "@assets/illustrations";
import CoverThumbnail from "@components/CoverThumbnail";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import { useOpenPlan } from "@hooks/useOpenPlan";
import { getDayNumberAt } from "@utils/plans/summaries";
import { getDestinationScene } from "@utils/scenes";

/** The countdown to the earliest of `plans` that has not started. */
const NextTripRow = ({ plans, nowMs }) => {
  const { t } = useTranslation();
  const openPlan = useOpenPlan();
  const plan = plans.find((candidate) => getDayNumberAt(candidate, nowMs) < 1);

  return (
    plan && (
      <ListGroup>
        <ListItem
          title={plan.title}
          subtitle={t("today.countdown", {
            count: 1 - getDayNumberAt(plan, nowMs),
          })}
          numberOfLines={2}
          leading={
            <CoverThumbnail
              scene={getDestinationScene(plan.city)}
              palette={selectPalette(plan.id)}
            />
          }
          onPress={() => openPlan(plan.id)}
        />
      </ListGroup>
    )
  );
};

export default NextTripRow;
