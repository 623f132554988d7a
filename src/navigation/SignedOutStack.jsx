import { createNativeStackNavigator } from "@react-navigation/native-stack";
import * as screens from "@screens";
import { ROUTE_NAMES } from "./routeNames";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator();

const SignedOutStack = () => (
  <Stack.Navigator screenOptions={useStackOptions()}>
    <Stack.Screen name={ROUTE_NAMES.SIGN_IN} component={screens.SignInScreen} />
    <Stack.Screen
      name={ROUTE_NAMES.EMAIL_SIGN_IN}
      component={screens.EmailSignInScreen}
    />
    <Stack.Screen
      name={ROUTE_NAMES.VERIFY_CODE}
      component={screens.VerifyCodeScreen}
    />
    <Stack.Screen
      name={ROUTE_NAMES.PHONE_SIGN_IN}
      component={screens.PhoneSignInScreen}
    />
    <Stack.Screen
      name={ROUTE_NAMES.LEGAL_DOCUMENT}
      component={screens.LegalDocumentScreen}
    />
  </Stack.Navigator>
);

export default SignedOutStack;
