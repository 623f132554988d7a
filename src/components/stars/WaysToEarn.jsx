import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import SectionHeader from "@components/SectionHeader";
import { useCopyText } from "@hooks/useCopyText";
import { useProfile } from "@hooks/useProfile";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { formatDistance } from "@utils/measures";
import { EVENT_ICONS } from "./eventIcons";
import PointsLabel from "./PointsLabel";

const WaysToEarn = ({ rules, referralUrl }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyText = useCopyText();
  const { distanceUnit } = useProfile();
  const openMap = () => openTab(navigation, ROUTE_NAMES.MAP);
  const actionsByKind = {
    visit: openMap,
    receipt: openMap,
    referral: () => copyText(referralUrl),
  };

  return (
    <View>
      <SectionHeader title={t("stars.earning.title")} />
      <ListGroup>
        {Object.entries(actionsByKind).map(([kind, onPress]) => (
          <ListItem
            key={kind}
            title={t(`stars.earning.${kind}.title`)}
            subtitle={t(`stars.earning.${kind}.message`, {
              radius: formatDistance(rules.checkInRadiusMeters, distanceUnit),
              limit: rules.dailyReferralLimit,
            })}
            icon={EVENT_ICONS[kind]}
            trailing={false}
            accessory={<PointsLabel points={rules.points[kind]} />}
            onPress={onPress}
          />
        ))}
      </ListGroup>
    </View>
  );
};

export default WaysToEarn;
