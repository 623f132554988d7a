import { useMutation } from "@tanstack/react-query";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import { useTranslation } from "react-i18next";
import IconButton from "@components/IconButton";
import { useLocationPermission, usePosition } from "@hooks/useLocation";
import { useServices } from "@hooks/useServices";
import { useTheme } from "@hooks/useTheme";
import { displayToast } from "@utils/displayToast";

/** Calls `onLocate` with the current position, or explains why there is none. */
const RecenterButton = ({ onLocate }) => {
  const { t } = useTranslation();
  const { elevation } = useTheme();
  const { links, location } = useServices();
  const { status, requestPermission } = useLocationPermission();
  const positionQuery = usePosition();

  const locateUser = async () => {
    if (status !== "granted" && (await requestPermission()) !== "granted") {
      const action = {
        label: t("common.openSettings"),
        onPress: () => links.openSettings(),
      };
      displayToast(t("map.recenter.off"), { tone: "info", action });
      return;
    }
    onLocate(await location.getPosition({ isPrecise: false }));
    await positionQuery.refetch();
  };

  const { mutate: recenterMap, isPending } = useMutation({
    mutationFn: locateUser,
    onError: () => displayToast(t("map.recenter.failed"), { tone: "warning" }),
  });

  return (
    <IconButton
      label={t("map.recenter.label")}
      icon={status === "granted" ? LocateFixed : LocateOff}
      variant="surface"
      disabled={isPending}
      onPress={() => recenterMap()}
      style={elevation.floating}
    />
  );
};

export default RecenterButton;
