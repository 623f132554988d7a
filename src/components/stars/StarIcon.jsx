import Star from "lucide-react-native/icons/star";
import Icon from "@components/Icon";

const StarIcon = ({ size }) => (
  <Icon source={Star} size={size} color="starOutline" fill="star" />
);

export default StarIcon;
