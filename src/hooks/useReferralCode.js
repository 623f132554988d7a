import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import inputLimits from "@generated/inputLimits.json";
import { QUERY_KEYS } from "@api/queryKeys";
import { checkReferralCode } from "@api/services/starService";
import { setPendingLinkPath } from "@redux/slices/sessionSlice";
import { displayToast } from "@utils/displayToast";
import { useDebouncedValue } from "./useDebouncedValue";

const LOOKUP_DELAY_MS = 700;
const CODE_LENGTH = 8;
const REFERRAL_LINK_PATTERN = /(?:^|\/)referrals\/([^/?#\s]*)/i;
const MAX_CODE_LENGTH = inputLimits.OnboardingCreate.referralCode.maxLength;

/** Returns the code in typed text or in a pasted link. */
const extractCode = (text) =>
  (text.match(REFERRAL_LINK_PATTERN)?.[1] ?? text)
    .replace(/[^a-z\d]/gi, "")
    .slice(0, MAX_CODE_LENGTH);

/**
 * Holds the referral code of Onboarding, prefilled from the link that opened the app.
 * `isValid` is undefined until the server has checked the current code.
 */
export const useReferralCode = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const pendingLinkPath = useSelector((state) => state.session.pendingLinkPath);
  const [code, setCode] = useState("");
  const [isEditing, setIsEditing] = useState(false);
  const debouncedCode = useDebouncedValue(code, LOOKUP_DELAY_MS);
  const isComplete = code.length >= (isEditing ? CODE_LENGTH : 1);

  useEffect(() => {
    if (pendingLinkPath && REFERRAL_LINK_PATTERN.test(pendingLinkPath)) {
      setCode(extractCode(pendingLinkPath));
      dispatch(setPendingLinkPath(null));
    }
  }, [dispatch, pendingLinkPath]);

  const { data, refetch } = useQuery({
    queryKey: QUERY_KEYS.referralCode(code),
    queryFn: () => checkReferralCode(code),
    enabled: isComplete && code === debouncedCode,
  });

  /** Covers a code that was submitted before its lookup had answered. */
  const reportUncheckedCode = async () => {
    if (code === "" || data) {
      return;
    }
    const result = await refetch();
    if (result.data?.isValid === false) {
      displayToast(t("onboarding.referralCodeIgnored"), { tone: "warning" });
    }
  };

  return {
    code,
    reportUncheckedCode,
    isValid: data?.isValid,
    onChangeText: (text) => setCode(extractCode(text)),
    onFocus: () => setIsEditing(true),
    onBlur: () => setIsEditing(false),
  };
};
