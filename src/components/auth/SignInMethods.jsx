import { useNavigation } from "@react-navigation/native";
import Mail from "lucide-react-native/icons/mail";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useTranslation } from "react-i18next";
import { sizes } from "@assets/tokens";
import Banner from "@components/Banner";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import LoadingIndicator from "@components/LoadingIndicator";
import OfflineBanner from "@components/OfflineBanner";
import Skeleton from "@components/Skeleton";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useConfig } from "@hooks/useConfig";
import { useIsOnline } from "@hooks/useIsOnline";
import { useServices } from "@hooks/useServices";
import { ROUTE_NAMES } from "@navigation/routeNames";
import PlatformSignInButton from "./PlatformSignInButton";

const CODE_METHODS = [
  { provider: "phone", icon: Smartphone, routeName: ROUTE_NAMES.PHONE_SIGN_IN },
  { provider: "email", icon: Mail, routeName: ROUTE_NAMES.EMAIL_SIGN_IN },
];

/** One button for each sign-in method that the server offers. */
const SignInMethods = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { platformSignIn } = useServices();
  const { hasLargeText } = useBreakpoint();
  const isOnline = useIsOnline();
  const { data: config, error, refetch } = useConfig();

  if (!isOnline) {
    return <OfflineBanner message={t("auth.offline")} />;
  }
  if (!config) {
    return error ? (
      <ErrorBanner error={error} onRetry={refetch} />
    ) : (
      <LoadingIndicator>
        <Skeleton height={sizes.control} radius="full" />
        <Skeleton height={sizes.control} radius="full" />
      </LoadingIndicator>
    );
  }

  const hasPlatformMethod = config.signInProviders.includes(
    platformSignIn.provider,
  );
  const codeMethods = CODE_METHODS.filter(({ provider }) =>
    config.signInProviders.includes(provider),
  );
  if (!hasPlatformMethod && codeMethods.length === 0) {
    return <Banner tone="warning" message={t("auth.noMethods")} />;
  }
  return (
    <>
      {hasPlatformMethod && (
        <PlatformSignInButton googleClientId={config.googleClientId} />
      )}
      {codeMethods.map(({ provider, icon, routeName }, index) => (
        <Button
          key={provider}
          label={t(`auth.${provider}.start`)}
          icon={!hasLargeText && icon}
          variant={index === 0 && !hasPlatformMethod ? "primary" : "outline"}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </>
  );
};

export default SignInMethods;
