import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import QueryBoundary from "@components/QueryBoundary";
import SectionHeader from "@components/SectionHeader";
import { useOpenUrl } from "@hooks/useOpenUrl";
import { usePlaceSources } from "@hooks/usePlaceSources";

/** Credits the sources that this server's catalogue was imported from. */
const PlaceSourceCredits = () => {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const sourcesQuery = usePlaceSources();

  return (
    <View>
      <SectionHeader title={t("legal.placeSources")} />
      <QueryBoundary query={sourcesQuery}>
        {(sources) => (
          <ListGroup>
            {sources.map(({ attribution, license, url }) => (
              <ListItem
                key={attribution}
                title={attribution}
                subtitle={license}
                onPress={url && (() => openUrl(url))}
              />
            ))}
          </ListGroup>
        )}
      </QueryBoundary>
    </View>
  );
};

export default PlaceSourceCredits;
