import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import {
  createNonce,
  createPlatformSession,
} from "@api/services/sessionService";
import Button from "@components/Button";
import ErrorBanner from "@components/ErrorBanner";
import { useServices } from "@hooks/useServices";
import { useSession } from "@hooks/useSession";
import { useTheme } from "@hooks/useTheme";

const PlatformSignInButton = ({ googleClientId }) => {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { startSession } = useSession();
  const { provider, requestCredentials, SignInButton } =
    useServices().platformSignIn;

  const signIn = useMutation({
    mutationFn: async () => {
      const credentials = await requestCredentials({
        createNonce,
        googleClientId,
      });
      if (credentials) {
        await startSession(
          await createPlatformSession({ provider, ...credentials }),
        );
      }
    },
  });

  if (signIn.isPending) {
    return <Button label={t("auth.signingIn")} isLoading />;
  }
  return (
    <>
      <ErrorBanner error={signIn.error} />
      <SignInButton isDark={isDark} onPress={() => signIn.mutate()} />
    </>
  );
};

export default PlatformSignInButton;
