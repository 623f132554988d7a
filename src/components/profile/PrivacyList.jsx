import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import SectionHeader from "@components/SectionHeader";
import Toggle from "@components/Toggle";
import { updatePreferences } from "@redux/slices/preferencesSlice";

const PrivacyList = ({ onOpenDocument }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const sendsCrashReports = useSelector(
    (state) => state.preferences.sendsCrashReports,
  );
  const crashReportsLabel = t("profile.privacy.crashReports");

  return (
    <View>
      <SectionHeader title={t("profile.privacy.title")} />
      <ListGroup>
        <ListItem
          title={crashReportsLabel}
          subtitle={t("profile.privacy.crashReportsDetail")}
          trailing={
            <Toggle
              label={crashReportsLabel}
              value={sendsCrashReports}
              onValueChange={(value) =>
                dispatch(updatePreferences({ sendsCrashReports: value }))
              }
            />
          }
        />
        {["privacy", "terms", "credits"].map((documentName) => (
          <ListItem
            key={documentName}
            title={t(`legal.${documentName}.title`)}
            onPress={() => onOpenDocument(documentName)}
          />
        ))}
      </ListGroup>
    </View>
  );
};

export default PrivacyList;
