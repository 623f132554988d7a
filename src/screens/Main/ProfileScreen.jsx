import { useQueryClient } from "@tanstack/react-query";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import inputLimits from "@generated/inputLimits.json";
import { QUERY_KEYS } from "@api/queryKeys";
import { spacing } from "@assets/tokens";
import IconButton from "@components/IconButton";
import LegalDocument from "@components/legal/LegalDocument";
import NameSheet from "@components/NameSheet";
import OfflineBanner from "@components/OfflineBanner";
import AccountActions from "@components/profile/AccountActions";
import AccountSummary from "@components/profile/AccountSummary";
import ConsentList from "@components/profile/ConsentList";
import DisplaySettings from "@components/profile/DisplaySettings";
import PrivacyList from "@components/profile/PrivacyList";
import SettingsList from "@components/profile/SettingsList";
import SubscriptionCard from "@components/profile/SubscriptionCard";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import SplitView from "@components/SplitView";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useProfile } from "@hooks/useProfile";
import { useWriteQueue } from "@hooks/useWriteQueue";
import { ROUTE_NAMES } from "@navigation/routeNames";

const REFRESHED_QUERY_KEYS = [
  QUERY_KEYS.profile,
  QUERY_KEYS.chatUsage,
  QUERY_KEYS.consents,
  QUERY_KEYS.esimOrders,
];

const ProfileScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();
  const profile = useProfile();
  const { hasTwoPanes } = useBreakpoint();
  const [isEditingName, setIsEditingName] = useState(false);
  const [paneDocumentName, setPaneDocumentName] = useState("privacy");

  const refreshProfile = () =>
    Promise.all(
      REFRESHED_QUERY_KEYS.map((queryKey) =>
        queryClient.refetchQueries({ queryKey }),
      ),
    );

  const openDocument = (documentName) =>
    hasTwoPanes
      ? setPaneDocumentName(documentName)
      : navigation.navigate(ROUTE_NAMES.LEGAL_DOCUMENT, { documentName });

  return (
    <SplitView
      detail={
        <LegalDocument key={paneDocumentName} documentName={paneDocumentName} />
      }
    >
      <Screen
        title={t("profile.title")}
        hasBackButton
        trailing={
          <IconButton
            label={t("profile.editName")}
            icon={Pencil}
            onPress={() => setIsEditingName(true)}
          />
        }
      >
        <ScrollContent onRefresh={refreshProfile} style={styles.content}>
          <OfflineBanner message={t("profile.offline")} />
          <AccountSummary />
          <SubscriptionCard />
          <SettingsList />
          <ConsentList />
          <DisplaySettings />
          <PrivacyList onOpenDocument={openDocument} />
          <AccountActions />
        </ScrollContent>
        {isEditingName && (
          <NameSheet
            title={t("profile.editName")}
            label={t("onboarding.displayName")}
            currentName={profile.displayName}
            missingNameMessage={t("onboarding.displayNameMissing")}
            autoComplete="given-name"
            maxLength={inputLimits.ProfileUpdate.displayName.maxLength}
            onSave={(displayName) =>
              writeQueue.submit("updateProfile", { displayName })
            }
            onClose={() => setIsEditingName(false)}
          />
        )}
      </Screen>
    </SplitView>
  );
};

export default ProfileScreen;

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
