import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "@components/Banner";
import OfflineBanner from "@components/OfflineBanner";
import { useRefusedWrites } from "@hooks/useRefusedWrites";
import RefusedWritesSheet from "./RefusedWritesSheet";

/** The offline banner, and a banner that stays while any refused write awaits review. */
const SyncBanners = ({ offlineMessage }) => {
  const { t } = useTranslation();
  const refusedCount = useRefusedWrites().length;
  const [isReviewing, setIsReviewing] = useState(false);

  return (
    <>
      <OfflineBanner message={offlineMessage} />
      {refusedCount > 0 && (
        <Banner
          tone="danger"
          title={t("plans.refused.title", { count: refusedCount })}
          action={{
            label: t("plans.refused.review"),
            onPress: () => setIsReviewing(true),
          }}
        />
      )}
      {isReviewing && (
        <RefusedWritesSheet onClose={() => setIsReviewing(false)} />
      )}
    </>
  );
};

export default SyncBanners;
