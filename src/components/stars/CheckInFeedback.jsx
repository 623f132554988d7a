import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import ErrorBanner from "@components/ErrorBanner";
import { useAnnouncement } from "@hooks/useAnnouncement";
import { openTab } from "@navigation/openTab";
import { ROUTE_NAMES } from "@navigation/routeNames";

const FINAL_STATUSES = ["done", "queued"];

/** Explains why the latest tap on Check in earned nothing. */
const CheckInFeedback = ({ checkIn }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, distanceText, radiusText } = checkIn;

  const explanation =
    checkIn.isRefused &&
    status !== "inRange" &&
    t(`stars.checkIn.explanations.${status}`, {
      distance: distanceText,
      radius: radiusText,
    });

  useAnnouncement(explanation);

  if (!explanation) {
    return <ErrorBanner error={checkIn.error} />;
  }
  if (FINAL_STATUSES.includes(status)) {
    return <Banner message={explanation} />;
  }
  const action =
    status === "noPermission"
      ? {
          label: t("stars.openMap"),
          onPress: () => openTab(navigation, ROUTE_NAMES.MAP),
        }
      : { label: t("common.retry"), onPress: checkIn.submit };
  return <Banner message={explanation} action={action} />;
};

export default CheckInFeedback;
