import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import BottomSheet from "@components/BottomSheet";
import ConfirmSheet from "@components/ConfirmSheet";
import ErrorBanner from "@components/ErrorBanner";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import { useIsOnline } from "@hooks/useIsOnline";
import { useCalendarExport } from "@hooks/usePlanSharing";
import { TOAST_ON_ERROR, usePlanWrite } from "@hooks/usePlanWrite";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { displayToast } from "@utils/displayToast";

const OWNER_REMOVAL = { kind: "deletePlan", icon: Trash };
const GUEST_REMOVAL = { kind: "leavePlan", icon: LogOut };

/** `onRemoved` is optional, and runs when the user deletes or leaves the Plan. */
const PlanMenuSheet = ({ plan, onRemoved, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const calendarExport = useCalendarExport(plan);
  const { kind, icon } = plan.isOwner ? OWNER_REMOVAL : GUEST_REMOVAL;
  const removal = usePlanWrite(kind, plan, TOAST_ON_ERROR);

  const editPlan = () => {
    onClose();
    navigation.navigate(ROUTE_NAMES.EDIT_PLAN, { planId: plan.id });
  };

  const removePlan = () => {
    removal.mutate();
    onClose();
    onRemoved?.();
    displayToast(t(`plans.menu.${kind}.done`));
  };

  return (
    <BottomSheet
      title={t("plans.menu.open")}
      subtitle={plan.title}
      onClose={onClose}
    >
      <ListGroup>
        {plan.isOwner && (
          <ListItem
            title={t("plans.form.editTitle")}
            icon={Pencil}
            onPress={editPlan}
          />
        )}
        <ListItem
          title={t("plans.menu.export")}
          subtitle={!isOnline && t("plans.menu.needsConnection")}
          icon={CalendarPlus}
          color={isOnline ? "text" : "textSecondary"}
          trailing={
            calendarExport.isPending ? <ActivityIndicator /> : undefined
          }
          disabled={!isOnline || calendarExport.isPending}
          onPress={() =>
            calendarExport.mutate(undefined, { onSuccess: onClose })
          }
        />
        <ListItem
          title={t(`plans.menu.${kind}.label`)}
          icon={icon}
          color="danger"
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ErrorBanner error={calendarExport.error} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          icon={icon}
          title={t(`plans.menu.${kind}.title`)}
          message={t(`plans.menu.${kind}.message`, { title: plan.title })}
          confirmLabel={t(`plans.menu.${kind}.confirm`)}
          onConfirm={removePlan}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </BottomSheet>
  );
};

export default PlanMenuSheet;
