import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Mail from "lucide-react-native/icons/mail";
import X from "lucide-react-native/icons/x";

export const RSVP_STYLES = {
  invited: { tone: "info", icon: Mail },
  going: { tone: "success", icon: Check },
  maybe: { tone: "warning", icon: Ellipsis },
  declined: { tone: "muted", icon: X },
};
