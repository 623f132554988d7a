import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import ThemedText from "@components/ThemedText";

const COUNTED_ANSWERS = ["going", "maybe", "invited"];

/** Continues a line of text with " · 3 going · 1 maybe". */
const RsvpCounts = ({ members }) => {
  const { t } = useTranslation();

  return COUNTED_ANSWERS.map((rsvp) => {
    const count = members.filter((member) => member.rsvp === rsvp).length;
    const isGoing = rsvp === "going";
    return (
      count > 0 && (
        <Fragment key={rsvp}>
          {" · "}
          <ThemedText
            variant={isGoing ? "label" : "bodySmall"}
            color={isGoing ? "success" : "textSecondary"}
          >
            {t(`plans.rsvp.counts.${rsvp}`, { count })}
          </ThemedText>
        </Fragment>
      )
    );
  });
};

export default RsvpCounts;
