import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import Badge from "@components/Badge";

const APPEARANCES_BY_STATE = {
  pending: { tone: "warning", icon: Clock },
  verifying: { tone: "warning", icon: Clock },
  issuing: { tone: "info", icon: Clock },
  paid: { tone: "info" },
  installed: { tone: "info", icon: Check },
  active: { tone: "success", icon: Check },
  low: { tone: "warning", icon: TriangleAlert },
  usedUp: { tone: "muted" },
  expired: { tone: "muted" },
  unpaid: { tone: "muted" },
  failed: { tone: "danger", icon: TriangleAlert },
  refunded: { tone: "warning", icon: Undo2 },
};

const OrderStateBadge = ({ state, style }) => {
  const { t } = useTranslation();

  return (
    <Badge
      label={t(`esims.states.${state}.label`)}
      style={style}
      {...APPEARANCES_BY_STATE[state]}
    />
  );
};

export default OrderStateBadge;
