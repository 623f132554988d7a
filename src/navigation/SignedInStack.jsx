import { createNativeStackNavigator } from "@react-navigation/native-stack";
import StarCelebrations from "@components/stars/StarCelebrations";
import { useProfileQuery } from "@hooks/useProfile";
import * as screens from "@screens";
import { DETAIL_SCREENS } from "./detailScreens";
import { ROUTE_NAMES } from "./routeNames";
import TabNavigator from "./TabNavigator";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator();

const SignedInStack = () => {
  const profileQuery = useProfileQuery();
  const stackOptions = useStackOptions();

  if (!profileQuery.data) {
    return <screens.AccountLoadingScreen profileQuery={profileQuery} />;
  }
  const { isOnboarded } = profileQuery.data;

  return (
    <>
      <Stack.Navigator screenOptions={stackOptions}>
        {isOnboarded ? (
          <>
            <Stack.Screen name={ROUTE_NAMES.TABS} component={TabNavigator} />
            {DETAIL_SCREENS.map((screen) => (
              <Stack.Screen key={screen.name} {...screen} />
            ))}
          </>
        ) : (
          <Stack.Screen
            name={ROUTE_NAMES.ONBOARDING}
            component={screens.OnboardingScreen}
          />
        )}
      </Stack.Navigator>
      {isOnboarded && <StarCelebrations />}
    </>
  );
};

export default SignedInStack;
