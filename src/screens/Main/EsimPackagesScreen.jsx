import { selectPalette } from "@assets/illustrations";
import BackButton from "@components/BackButton";
import DestinationPackages from "@components/esims/DestinationPackages";
import FullBleedScreen from "@components/FullBleedScreen";
import { ROUTE_NAMES } from "@navigation/routeNames";

const EsimPackagesScreen = ({ navigation, route }) => {
  const { destinationId } = route.params;

  return (
    <DestinationPackages
      destinationId={destinationId}
      onOpenOrder={(orderId) =>
        navigation.replace(ROUTE_NAMES.ESIM_ORDER, { orderId })
      }
      renderLayout={(layoutProps) => (
        <FullBleedScreen
          coverFraction={0.27}
          hasDarkCover={selectPalette(destinationId) === "night"}
          leading={<BackButton variant="onCover" />}
          {...layoutProps}
        />
      )}
    />
  );
};

export default EsimPackagesScreen;
