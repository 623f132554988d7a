import auth from "./auth.json";
import chat from "./chat.json";
import common from "./common.json";
import esims from "./esims.json";
import games from "./games.json";
import legal from "./legal.json";
import map from "./map.json";
import onboarding from "./onboarding.json";
import places from "./places.json";
import plans from "./plans.json";
import profile from "./profile.json";
import rides from "./rides.json";
import stars from "./stars.json";
import subscriptions from "./subscriptions.json";
import today from "./today.json";
import trips from "./trips.json";

const sections = {
  auth,
  chat,
  common,
  esims,
  games,
  legal,
  map,
  onboarding,
  places,
  plans,
  profile,
  rides,
  stars,
  subscriptions,
  today,
  trips,
};

// Each section translates the error codes of its own feature.
const errors = Object.assign(
  {},
  ...Object.values(sections).map((section) => section.errors),
);

export default { ...sections, errors };
