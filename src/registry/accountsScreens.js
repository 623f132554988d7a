import { ROUTE_NAMES } from "@navigation/routeNames";
import LegalDocumentScreen from "@screens/Main/LegalDocumentScreen";
import PaywallScreen from "@screens/Main/PaywallScreen";
import ProfileScreen from "@screens/Main/ProfileScreen";

export const screens = [
  { name: ROUTE_NAMES.PROFILE, component: ProfileScreen },
  {
    name: ROUTE_NAMES.PAYWALL,
    component: PaywallScreen,
    options: { animation: "slide_from_bottom" },
  },
  { name: ROUTE_NAMES.LEGAL_DOCUMENT, component: LegalDocumentScreen },
];
