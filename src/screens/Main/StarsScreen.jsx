import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import inputLimits from "@generated/inputLimits.json";
import BackButton from "@components/BackButton";
import Banner from "@components/Banner";
import FullBleedScreen from "@components/FullBleedScreen";
import FullBleedSkeleton from "@components/FullBleedSkeleton";
import IconButton from "@components/IconButton";
import NameSheet from "@components/NameSheet";
import OfflineBanner from "@components/OfflineBanner";
import QueryBoundary from "@components/QueryBoundary";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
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
const COVER_FRACTION = 0.34;

const StarsScreen = ({ route }) => {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const writeQueue = useWriteQueue();
  const starsQuery = useStars();
  const isNight = isSleepTime(useNow(CLOCK_INTERVAL_MS));
  const [isRenaming, setIsRenaming] = useState(false);
  const stars = starsQuery.data;

  if (starsQuery.isLoading) {
    return <FullBleedSkeleton coverFraction={COVER_FRACTION} />;
  }
  if (!stars) {
    return (
      <Screen hasBackButton>
        <ScrollContent>
          <QueryBoundary
            query={starsQuery}
            errorTitle={t("stars.loadFailed")}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const { companion } = stars;
  const hasDarkCover = isNight || isDark;
  return (
    <FullBleedScreen
      title={t("stars.title")}
      coverFraction={COVER_FRACTION}
      hasDarkCover={hasDarkCover}
      cover={
        <CompanionScene palette={hasDarkCover ? "night" : "day"}>
          <InteractiveCompanion companion={companion} isSleepTime={isNight} />
        </CompanionScene>
      }
      leading={<BackButton variant="onCover" />}
      trailing={
        <IconButton
          label={t("stars.companion.rename")}
          icon={Pencil}
          variant="onCover"
          onPress={() => setIsRenaming(true)}
        />
      }
      onRefresh={starsQuery.refetch}
    >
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
    </FullBleedScreen>
  );
};

export default StarsScreen;
