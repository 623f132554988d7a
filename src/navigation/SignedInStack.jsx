import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useProfileQuery } from "@hooks/useProfile";
import * as screens from "@screens";
import { featureScreens } from "../registry/allScreens";
import { ROUTE_NAMES } from "./routeNames";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

const SignedInStack = () => {
  const profileQuery = useProfileQuery();

  if (!profileQuery.data) {
    return <screens.AccountLoadingScreen profileQuery={profileQuery} />;
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {profileQuery.data.isOnboarded ? (
        <>
          <Stack.Screen name={ROUTE_NAMES.TABS} component={TabNavigator} />
          {featureScreens.map((screen) => (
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
  );
};

export default SignedInStack;
