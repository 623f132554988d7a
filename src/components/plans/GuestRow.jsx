import { useTranslation } from "react-i18next";
import Avatar from "@components/Avatar";
import Badge from "@components/Badge";
import ListItem from "@components/ListItem";
import { RSVP_STYLES } from "./rsvpStyles";

const GuestRow = ({ guest: { name, rsvp, isViewer }, subtitle, onPress }) => {
  const { t } = useTranslation();

  return (
    <ListItem
      title={isViewer ? t("plans.guests.you", { name }) : name}
      subtitle={subtitle}
      numberOfLines={2}
      leading={<Avatar name={name} />}
      trailing={false}
      accessory={
        <Badge label={t(`plans.rsvp.${rsvp}`)} {...RSVP_STYLES[rsvp]} />
      }
      onPress={onPress}
    />
  );
};

export default GuestRow;
