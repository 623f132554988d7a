import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { spacing } from "@assets/tokens";
import ErrorBanner from "@components/ErrorBanner";
import Field from "@components/Field";
import SectionHeader from "@components/SectionHeader";
import SegmentedControl from "@components/SegmentedControl";
import { useProfile } from "@hooks/useProfile";
import { useQueuedWrite } from "@hooks/useWriteQueue";
import { updatePreferences } from "@redux/slices/preferencesSlice";

const DisplaySettings = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { distanceUnit } = useProfile();
  const appearance = useSelector((state) => state.preferences.appearance);
  const profileUpdate = useQueuedWrite("updateProfile");

  const buildOptions = (settingName, values) =>
    values.map((value) => ({
      value,
      label: t(`profile.${settingName}.${value}`),
    }));

  return (
    <View>
      <SectionHeader title={t("profile.display")} />
      <View style={styles.fields}>
        <Field label={t("profile.distanceUnit.label")}>
          <SegmentedControl
            label={t("profile.distanceUnit.label")}
            options={buildOptions("distanceUnit", ["metric", "imperial"])}
            value={distanceUnit}
            onChange={(value) => profileUpdate.mutate({ distanceUnit: value })}
          />
        </Field>
        <ErrorBanner error={profileUpdate.error} />
        <Field label={t("profile.appearance.label")}>
          <SegmentedControl
            label={t("profile.appearance.label")}
            options={buildOptions("appearance", ["system", "light", "dark"])}
            value={appearance}
            onChange={(value) =>
              dispatch(updatePreferences({ appearance: value }))
            }
          />
        </Field>
      </View>
    </View>
  );
};

export default DisplaySettings;

const styles = StyleSheet.create({ fields: { gap: spacing.lg } });
