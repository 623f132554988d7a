import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QUERY_KEYS } from "@api/queryKeys";
import { listPlaceSources } from "@api/services/configService";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import QueryBoundary from "@components/QueryBoundary";
import SectionHeader from "@components/SectionHeader";
import { useOpenUrl } from "@hooks/useOpenUrl";

/** Credits the sources that this server's catalogue was imported from. */
const PlaceSourceCredits = () => {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const sourcesQuery = useQuery({
    queryKey: QUERY_KEYS.placeSources,
    queryFn: listPlaceSources,
  });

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
