import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import inputLimits from "@generated/inputLimits.json";
import BackButton from "@components/BackButton";
import Banner from "@components/Banner";
import FullBleedScreen from "@components/FullBleedScreen";
import IconButton from "@components/IconButton";
import NameSheet from "@components/NameSheet";
import OfflineBanner from "@components/OfflineBanner";
import QueryBoundary from "@components/QueryBoundary";
import Skeleton from "@components/Skeleton";
import SkeletonRows from "@components/SkeletonRows";
import BalanceHeader from "@components/stars/BalanceHeader";
import CompanionScene from "@components/stars/CompanionScene";
import InteractiveCompanion from "@components/stars/InteractiveCompanion";
import Passport from "@components/stars/Passport";
import RecentActivity from "@components/stars/RecentActivity";
import ReferralCard from "@components/stars/ReferralCard";
import StageProgress from "@components/stars/StageProgress";
import WaysToEarn from "@components/stars/WaysToEarn";
import WidgetLink from "@components/widget/WidgetLink";
import { useNow } from "@hooks/useNow";
import { useStars } from "@hooks/useStars";
import { useTheme } from "@hooks/useTheme";
import { useWriteQueue } from "@hooks/useWriteQueue";
import { isSleepTime } from "@utils/companion";

const CLOCK_INTERVAL_MS = 60_000;

const SKELETON = (
  <>
    <Skeleton width="55%" height={44} />
    <Skeleton height={116} radius="lg" />
    <Skeleton height={68} radius="lg" />
    <SkeletonRows rowCount={3} />
  </>
);

const StarsScreen = ({ route }) => {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const writeQueue = useWriteQueue();
  const starsQuery = useStars();
  const isNight = isSleepTime(useNow(CLOCK_INTERVAL_MS));
  const [isRenaming, setIsRenaming] = useState(false);
  const companion = starsQuery.data?.companion;
  const hasDarkCover = isNight || isDark;

  const renderStars = (stars) => (
    <>
      <OfflineBanner message={t("stars.offline")} />
      {route.params?.referralCode && (
        <Banner message={t("stars.referral.existingAccount")} />
      )}
      <BalanceHeader stars={stars} />
      <StageProgress
        balance={stars.balance}
        currentStage={companion.stage}
        thresholds={stars.rules.stageThresholds}
      />
      <ReferralCard
        code={stars.referralCode}
        url={stars.referralUrl}
        points={stars.rules.points.referral}
      />
      <WidgetLink companionName={companion.name} />
      <RecentActivity
        events={stars.recentEvents}
        receipts={stars.recentReceipts}
      />
      <Passport stamps={stars.stamps} />
      <WaysToEarn rules={stars.rules} referralUrl={stars.referralUrl} />
      {isRenaming && (
        <NameSheet
          title={t("stars.companion.rename")}
          label={t("stars.companion.name")}
          currentName={companion.name}
          missingNameMessage={t("onboarding.companionNameMissing")}
          maxLength={inputLimits.CompanionUpdate.name.maxLength}
          onSave={(name) => writeQueue.submit("updateCompanion", { name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );

  return (
    <FullBleedScreen
      title={t("stars.title")}
      coverFraction={0.34}
      hasDarkCover={hasDarkCover}
      cover={
        <CompanionScene palette={hasDarkCover ? "night" : "day"}>
          {companion && (
            <InteractiveCompanion companion={companion} isSleepTime={isNight} />
          )}
        </CompanionScene>
      }
      leading={<BackButton variant="onCover" />}
      trailing={
        companion && (
          <IconButton
            label={t("stars.companion.rename")}
            icon={Pencil}
            variant="onCover"
            onPress={() => setIsRenaming(true)}
          />
        )
      }
      onRefresh={starsQuery.refetch}
    >
      <QueryBoundary
        query={starsQuery}
        skeleton={SKELETON}
        errorTitle={t("stars.loadFailed")}
      >
        {renderStars}
      </QueryBoundary>
    </FullBleedScreen>
  );
};

export default StarsScreen;
