import { useTranslation } from "react-i18next";
import QueryBoundary from "@components/QueryBoundary";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";

/** Shown for a stored session without a cached profile, as after reinstalling on iOS. */
const AccountLoadingScreen = ({ profileQuery }) => {
  const { t } = useTranslation();

  return (
    <Screen title={t("common.appName")}>
      <ScrollContent>
        <QueryBoundary
          query={profileQuery}
          errorTitle={t("profile.loadFailed")}
        >
          {() => null}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
};

export default AccountLoadingScreen;
