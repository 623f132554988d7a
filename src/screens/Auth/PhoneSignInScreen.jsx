import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { requestPhoneCode } from "@api/services/sessionService";
import CodeRequestForm from "@components/auth/CodeRequestForm";
import PhoneNumberField from "@components/auth/PhoneNumberField";
import { ROUTE_NAMES } from "@navigation/routeNames";
import { getDeviceCountryCode } from "@utils/deviceLocale";
import { getErrorMessage } from "@utils/getErrorMessage";

const PhoneSignInScreen = ({ navigation }) => {
  const [countryCode, setCountryCode] = useState(getDeviceCountryCode);
  const [phoneNumber, setPhoneNumber] = useState("");
  const {
    mutate: requestCode,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => requestPhoneCode({ phoneNumber, countryCode }),
    onSuccess: (challenge) =>
      navigation.navigate(ROUTE_NAMES.VERIFY_CODE, {
        provider: "phone",
        ...challenge,
      }),
  });
  const isNumberInvalid = error?.code === "phone_number_invalid";

  return (
    <CodeRequestForm
      provider="phone"
      isSending={isPending}
      error={!isNumberInvalid && error}
      onSubmit={() => requestCode()}
    >
      <PhoneNumberField
        countryCode={countryCode}
        value={phoneNumber}
        error={isNumberInvalid && getErrorMessage(error)}
        autoFocus
        onChangeCountry={setCountryCode}
        onChangeText={setPhoneNumber}
      />
    </CodeRequestForm>
  );
};

export default PhoneSignInScreen;
