import { useTranslation } from "react-i18next";
import { announceText } from "@utils/announceText";
import { displayToast } from "@utils/displayToast";
import { locateItem } from "@utils/plans/itemEdits";
import { getItemTitle } from "@utils/plans/itemText";
import { TOAST_ON_ERROR, usePlanWrite } from "./usePlanWrite";

/** Returns the changes to a Plan's items that need no form. */
export const useItemActions = (plan) => {
  const { t } = useTranslation();
  const addition = usePlanWrite("addPlanItem", plan, TOAST_ON_ERROR);
  const update = usePlanWrite("updatePlanItem", plan, TOAST_ON_ERROR);
  const deletion = usePlanWrite("deletePlanItem", plan, TOAST_ON_ERROR);

  const moveItem = (item, index) => {
    update.mutate({ itemId: item.id, changes: { index } });
    announceText(
      t("plans.item.moved", { title: getItemTitle(item), position: index + 1 }),
    );
  };

  const deleteItem = (item) => {
    const location = locateItem(plan, item.id);
    deletion.mutate({ itemId: item.id });
    displayToast(t("plans.item.deleted"), {
      action: location && {
        label: t("common.undo"),
        onPress: () => addition.mutate(location),
      },
    });
  };

  return { moveItem, deleteItem };
};
