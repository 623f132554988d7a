import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import UserPlus from "lucide-react-native/icons/user-plus";

export const EVENT_ICONS = {
  visit: MapPinCheck,
  receipt: ReceiptText,
  referral: UserPlus,
};
