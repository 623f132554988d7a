import { useStars } from "@hooks/useStars";
import NearbyCheckIn from "./NearbyCheckIn";

/** Offers Check in while the user is in range of `place`, and otherwise renders nothing. */
const CheckInButton = ({ place }) => {
  const { data: stars } = useStars();
  return stars ? (
    <NearbyCheckIn key={place.id} place={place} rules={stars.rules} />
  ) : null;
};

export default CheckInButton;
