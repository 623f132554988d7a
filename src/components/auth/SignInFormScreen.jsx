import BackButton from "@components/BackButton";
import FormScreen from "@components/FormScreen";
import FullBleedScreen from "@components/FullBleedScreen";
import { useBreakpoint } from "@hooks/useBreakpoint";
import SignInCover from "./SignInCover";

/** A step of sign-in. Only a tablet has room for the cover as well as the keyboard. */
const SignInFormScreen = (screenProps) => {
  const { isTablet, isShort } = useBreakpoint();

  return isTablet && !isShort ? (
    <FullBleedScreen
      cover={<SignInCover />}
      leading={<BackButton variant="onCover" />}
      {...screenProps}
    />
  ) : (
    <FormScreen {...screenProps} />
  );
};

export default SignInFormScreen;
