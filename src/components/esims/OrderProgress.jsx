import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import Icon from "@components/Icon";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import { useTheme } from "@hooks/useTheme";

const OUTCOMES_BY_STATE = {
  pending: { payment: "running", esim: "waiting" },
  verifying: { payment: "running", esim: "waiting" },
  unpaid: { payment: "failed" },
  issuing: { payment: "done", esim: "running" },
  failed: { payment: "done", esim: "failed", refund: "running" },
  refunded: { payment: "done", esim: "failed", refund: "done" },
};
const ICON_PROPS_BY_OUTCOME = {
  waiting: { source: Ellipsis, color: "textSecondary" },
  done: { source: Check, color: "success" },
  failed: { source: X, color: "danger" },
};

/** The steps of an order that has no eSIM. */
const OrderProgress = ({ state }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ListGroup>
      {Object.entries(OUTCOMES_BY_STATE[state]).map(([step, outcome]) => (
        <ListItem
          key={step}
          title={t(`esims.progress.${step}.title`)}
          value={t(`esims.progress.${step}.${outcome}`)}
          leading={
            outcome === "running" ? (
              <ActivityIndicator aria-hidden color={colors.link} />
            ) : (
              <Icon {...ICON_PROPS_BY_OUTCOME[outcome]} />
            )
          }
        />
      ))}
    </ListGroup>
  );
};

export default OrderProgress;
