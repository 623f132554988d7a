import * as accounts from "../registry/accountsScreens";
import * as chat from "../registry/chatScreens";
import * as map from "../registry/mapScreens";
import * as plans from "../registry/plansScreens";
import * as trips from "../registry/tripsScreens";
import * as rides from "../registry/ridesScreens";
import * as games from "../registry/gamesScreens";
import * as stars from "../registry/starsScreens";
import * as esims from "../registry/esimsScreens";

export const featureScreens = [
  ...accounts.screens,
  ...chat.screens,
  ...map.screens,
  ...plans.screens,
  ...trips.screens,
  ...rides.screens,
  ...games.screens,
  ...stars.screens,
  ...esims.screens,
];
