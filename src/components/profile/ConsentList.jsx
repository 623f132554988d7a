import { format } from "date-fns/format";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/tokens";
import Banner from "@components/Banner";
import ErrorBanner from "@components/ErrorBanner";
import ListGroup from "@components/ListGroup";
import ListItem from "@components/ListItem";
import QueryBoundary from "@components/QueryBoundary";
import SectionHeader from "@components/SectionHeader";
import SkeletonRows from "@components/SkeletonRows";
import TextLink from "@components/TextLink";
import { useConsents, useRevokeConsent } from "@hooks/useConsents";
import { displayToast } from "@utils/displayToast";

const ConsentList = () => {
  const { t } = useTranslation();
  const consentsQuery = useConsents();
  const revocation = useRevokeConsent();

  const renderConsent = ({ id, recipient, purpose, grantedAt }) => (
    <ListItem
      key={id}
      title={recipient}
      subtitle={t(`profile.consents.${purpose}`, {
        date: format(grantedAt, "d MMMM"),
      })}
      accessory={
        <TextLink
          label={t("profile.consents.revoke")}
          aria-label={t("profile.consents.revokeRecipient", { recipient })}
          disabled={revocation.isPending}
          onPress={() =>
            revocation.mutate(id, {
              onSuccess: () =>
                displayToast(t("profile.consents.revoked", { recipient })),
            })
          }
        />
      }
    />
  );

  const renderConsents = (consents) =>
    consents.length > 0 ? (
      <ListGroup>{consents.map(renderConsent)}</ListGroup>
    ) : (
      <Banner icon={ShieldCheck} message={t("profile.consents.empty")} />
    );

  return (
    <View>
      <SectionHeader title={t("profile.consents.title")} />
      <QueryBoundary
        isCompact
        query={consentsQuery}
        skeleton={<SkeletonRows rowCount={1} />}
      >
        {renderConsents}
      </QueryBoundary>
      <ErrorBanner error={revocation.error} style={styles.error} />
    </View>
  );
};

export default ConsentList;

const styles = StyleSheet.create({ error: { marginTop: spacing.sm } });
