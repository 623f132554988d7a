import { useState } from "react";
import { requestPhoneCode } from "@api/services/sessionService";
import CodeRequestForm from "@components/auth/CodeRequestForm";
import PhoneNumberField from "@components/auth/PhoneNumberField";
import { useCodeRequest } from "@hooks/useCodeRequest";
import { getDeviceCountryCode } from "@utils/deviceLocale";
import { getErrorMessage } from "@utils/getErrorMessage";

const PhoneSignInScreen = () => {
  const [phone, setPhone] = useState(() => ({
    countryCode: getDeviceCountryCode(),
    phoneNumber: "",
  }));
  const { submit, isPending, error, clearError } = useCodeRequest("phone", () =>
    requestPhoneCode(phone),
  );
  const isNumberInvalid = error?.code === "phone_number_invalid";

  const changePhone = (changedPhone) => {
    setPhone(changedPhone);
    clearError();
  };

  return (
    <CodeRequestForm
      provider="phone"
      isSending={isPending}
      error={!isNumberInvalid && error}
      onSubmit={submit}
    >
      <PhoneNumberField
        value={phone}
        error={isNumberInvalid && getErrorMessage(error)}
        autoFocus
        onChange={changePhone}
        onSubmitEditing={submit}
      />
    </CodeRequestForm>
  );
};

export default PhoneSignInScreen;
