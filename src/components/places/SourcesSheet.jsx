import { useTranslation } from "react-i18next";
import BottomSheet from "@components/BottomSheet";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import { useOpenUrl } from "@hooks/useOpenUrl";
import { joinFacts } from "@utils/placeText";

const SourcesSheet = ({ sources, tileAttribution, onClose }) => {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <BottomSheet title={t("map.sources.title")} onClose={onClose}>
      <ListGroup>
        {Boolean(tileAttribution) && (
          <ListItem title={t("map.sources.tiles")} subtitle={tileAttribution} />
        )}
        {sources.map(({ id, name, attribution, license, url }) => (
          <ListItem
            key={id}
            title={name}
            subtitle={joinFacts([attribution, license])}
            onPress={url ? () => openUrl(url) : undefined}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
};

export default SourcesSheet;
