import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Phone from "lucide-react-native/icons/phone";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import Badge from "@components/Badge";
import { useRideState } from "@hooks/useRideState";

const BADGE_PROPS_BY_STATE = {
  draft: { tone: "muted" },
  past: { tone: "danger", icon: CircleAlert },
  requested: { tone: "warning", icon: Clock },
  called: { tone: "warning", icon: Phone },
  unanswered: { tone: "danger", icon: CircleAlert },
  confirmed: { tone: "success", icon: Check },
  declined: { tone: "danger", icon: X },
  cancelled: { tone: "muted", icon: X },
};

/** `ride` needs only a `status`; `pickupAt`, `driverPhone` and `isDeclined` refine it. */
const RideStatusBadge = ({ ride, isOnCover = false, style }) => {
  const { t } = useTranslation();
  const state = useRideState(ride);
  const { tone, icon } = BADGE_PROPS_BY_STATE[state];

  return (
    <Badge
      label={t(`rides.states.${state}`)}
      icon={icon}
      tone={isOnCover && tone === "muted" ? "onCover" : tone}
      style={style}
    />
  );
};

export default RideStatusBadge;
