import { useTranslation } from "react-i18next";
import { useLocationPermission, usePosition } from "./useLocation";
import { useServices } from "./useServices";

/** Returns why there is no position (`message`), and the `action` that can get one. */
export const useEnableLocation = () => {
  const { t } = useTranslation();
  const { links } = useServices();
  const { status, requestPermission } = useLocationPermission();
  const positionQuery = usePosition();

  if (status === "granted") {
    return {
      message: t("map.location.unavailable"),
      action: {
        label: t("map.location.retry"),
        isLoading: positionQuery.isFetching,
        onPress: () => positionQuery.refetch(),
      },
    };
  }
  const action =
    status === "blocked"
      ? {
          label: t("map.location.settings"),
          onPress: () => links.openSettings(),
        }
      : {
          label: t("map.location.request"),
          onPress: () => requestPermission(),
        };
  return { message: t("map.location.off"), action };
};
