import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { radii } from "@assets/tokens";
import Button from "@components/Button";
import DiscardSheet from "@components/DiscardSheet";
import ErrorBanner from "@components/ErrorBanner";
import FormScreen from "@components/FormScreen";
import { useBreakpoint } from "@hooks/useBreakpoint";
import CityField from "./CityField";
import PlanCover from "./PlanCover";
import PlanFields from "./PlanFields";

/** The screen around `form` from `usePlanForm`. Leaving it asks first, unless `write` is saving it. */
const PlanForm = ({
  planId,
  title,
  form,
  write,
  submitLabel,
  onSubmit,
  children,
}) => {
  const navigation = useNavigation();
  const { isShort } = useBreakpoint();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(
    form.isDirty && (write.isIdle || write.isError),
    ({ data }) => setBlockedAction(data.action),
  );

  const footer = (
    <>
      <ErrorBanner error={write.error} />
      <Button
        label={submitLabel}
        isLoading={write.isPending}
        onPress={() => form.validate() && onSubmit()}
      />
    </>
  );

  return (
    <FormScreen title={title} footer={footer}>
      {!isShort && (
        <PlanCover
          plan={{ id: planId, city: form.values.city }}
          style={styles.cover}
        />
      )}
      <CityField value={form.values.city} onChange={form.setCity} />
      <PlanFields form={form} />
      {children}
      {blockedAction && (
        <DiscardSheet
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </FormScreen>
  );
};

export default PlanForm;

const styles = StyleSheet.create({
  cover: { width: "100%", aspectRatio: 1.8, borderRadius: radii.lg },
});
