import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import Field from "@components/Field";
import FormSheet from "@components/FormSheet";
import Note from "@components/Note";
import QueryBoundary from "@components/QueryBoundary";
import ThemedText from "@components/ThemedText";
import TimeField from "@components/TimeField";
import { useAddToPlan } from "@hooks/useAddToPlan";
import { useItemForm } from "@hooks/useItemForm";
import { formatCalendarDate } from "@utils/dates";
import { getItemTitle } from "@utils/plans/itemText";
import {
  buildPlaceItem,
  buildRideItem,
  summarizeRide,
} from "@utils/plans/newItems";
import DayChips from "./DayChips";
import DuplicateItemNote from "./DuplicateItemNote";
import ItemThumbnail from "./ItemThumbnail";
import NewPlanSheet from "./NewPlanSheet";
import PlanOptions from "./PlanOptions";

const getPlaceCity = ({ cityId, cityName, lat, lng }) =>
  cityId ? { id: cityId, name: cityName, lat, lng } : null;

/** Adds a `place` or a `ride` to one of the user's Plans. `date`, `time` and `note` are defaults. */
const AddToPlanSheet = ({
  place,
  ride,
  date,
  time = null,
  note = null,
  onClose,
}) => {
  const { t } = useTranslation();
  const [isCreatingPlan, setIsCreatingPlan] = useState(false);
  const [item] = useState(() =>
    ride
      ? buildRideItem(summarizeRide(ride))
      : { ...buildPlaceItem(place), time, note },
  );
  const form = useItemForm(item);
  const preferredDate = ride
    ? formatCalendarDate(ride.pickupAt, "yyyy-MM-dd")
    : date;
  const {
    plansQuery,
    plans,
    plan,
    day,
    dayDate,
    addition,
    selectPlan,
    selectDay,
  } = useAddToPlan({
    cityId: place?.cityId,
    date: preferredDate,
    onAdded: onClose,
  });

  const addItem = () =>
    form.validate() &&
    addition.mutate({ item: { ...item, ...form.changes }, day });

  const selectCreatedPlan = (planId) => {
    selectPlan(planId);
    setIsCreatingPlan(false);
  };

  const footer = plan ? (
    <>
      <ErrorBanner error={addition.error} />
      <Button
        label={t("plans.add.confirm", {
          weekday: formatCalendarDate(dayDate, "EEEE"),
        })}
        isLoading={addition.isPending}
        onPress={addItem}
      />
    </>
  ) : (
    <Button
      label={t("plans.newPlan")}
      icon={Plus}
      onPress={() => setIsCreatingPlan(true)}
    />
  );

  const renderChoices = () => (
    <>
      <PlanOptions
        plans={plans}
        selectedPlanId={plan.id}
        onSelect={selectPlan}
        onCreate={() => setIsCreatingPlan(true)}
        onLoadMore={plansQuery.hasNextPage && plansQuery.fetchNextPage}
      />
      <Field label={t("plans.day.label")}>
        <DayChips key={plan.id} plan={plan} value={day} onChange={selectDay} />
      </Field>
      <DuplicateItemNote planId={plan.id} item={item} />
      {ride && dayDate !== preferredDate && (
        <Note
          tone="warning"
          text={t("plans.warnings.ride_on_other_date", {
            date: formatCalendarDate(ride.pickupAt),
          })}
        />
      )}
      {place && (
        <TimeField
          label={t("plans.item.time")}
          value={form.timeText}
          error={form.errors.time}
          onChange={form.setTimeText}
        />
      )}
    </>
  );

  return (
    <FormSheet
      title={t("plans.add.title")}
      subtitle={getItemTitle(item)}
      leading={<ItemThumbnail item={item} />}
      footer={plansQuery.data && footer}
      isDirty={form.isDirty}
      onClose={onClose}
    >
      <QueryBoundary query={plansQuery} errorTitle={t("plans.list.loadFailed")}>
        {() =>
          plan ? (
            renderChoices()
          ) : (
            <ThemedText color="textSecondary">
              {t("plans.add.noPlans")}
            </ThemedText>
          )
        }
      </QueryBoundary>
      {isCreatingPlan && (
        <NewPlanSheet
          city={place && getPlaceCity(place)}
          date={preferredDate}
          onCreated={selectCreatedPlan}
          onClose={() => setIsCreatingPlan(false)}
        />
      )}
    </FormSheet>
  );
};

export default AddToPlanSheet;
