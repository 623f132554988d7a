// Each namespace has the icon's component (`default`) and its shapes, which the map page draws.
import * as bed from "lucide-react-native/icons/bed-double";
import * as binoculars from "lucide-react-native/icons/binoculars";
import * as camera from "lucide-react-native/icons/camera";
import * as car from "lucide-react-native/icons/car-front";
import * as clapperboard from "lucide-react-native/icons/clapperboard";
import * as coffee from "lucide-react-native/icons/coffee";
import * as compass from "lucide-react-native/icons/compass";
import * as drama from "lucide-react-native/icons/drama";
import * as ferrisWheel from "lucide-react-native/icons/ferris-wheel";
import * as flower from "lucide-react-native/icons/flower-2";
import * as landmark from "lucide-react-native/icons/landmark";
import * as martini from "lucide-react-native/icons/martini";
import * as music from "lucide-react-native/icons/eighth-notes";
import * as pill from "lucide-react-native/icons/pill";
import * as shoppingBag from "lucide-react-native/icons/shopping-bag";
import * as store from "lucide-react-native/icons/store";
import * as train from "lucide-react-native/icons/train-front";
import * as palm from "lucide-react-native/icons/tree-palm";
import * as trees from "lucide-react-native/icons/trees";
import * as trophy from "lucide-react-native/icons/trophy";
import * as utensils from "lucide-react-native/icons/utensils";

const PIN_COLORS = {
  red: { light: "#C64F39", dark: "#FF9A90" },
  amber: { light: "#855400", dark: "#FFD277" },
  blue: { light: "#17628F", dark: "#8CC8EA" },
  violet: { light: "#6B4FC2", dark: "#C3B2F5" },
  green: { light: "#17714F", dark: "#6FD3A5" },
  pink: { light: "#B0397A", dark: "#F5A9CF" },
  slate: { light: "#5C7080", dark: "#A3B4C1" },
};

const STYLES_BY_CATEGORY = {
  restaurant: { icon: utensils, hue: "red" },
  cafe: { icon: coffee, hue: "amber" },
  bar: { icon: martini, hue: "violet" },
  nightlife: { icon: music, hue: "violet" },
  museum: { icon: landmark, hue: "blue" },
  landmark: { icon: camera, hue: "blue" },
  viewpoint: { icon: binoculars, hue: "blue" },
  worship: { icon: landmark, hue: "blue" },
  park: { icon: trees, hue: "green" },
  beach: { icon: palm, hue: "green" },
  theatre: { icon: drama, hue: "violet" },
  cinema: { icon: clapperboard, hue: "violet" },
  sports: { icon: trophy, hue: "green" },
  theme_park: { icon: ferrisWheel, hue: "green" },
  tour: { icon: compass, hue: "green" },
  shopping: { icon: shoppingBag, hue: "pink" },
  market: { icon: store, hue: "pink" },
  spa: { icon: flower, hue: "pink" },
  hotel: { icon: bed, hue: "slate" },
  driver: { icon: car, hue: "slate" },
  station: { icon: train, hue: "slate" },
  pharmacy: { icon: pill, hue: "slate" },
};

/** The icon component of each `CategoryGroup`, in the order of the filter chips. */
export const ICONS_BY_GROUP = {
  food: utensils.default,
  cafes: coffee.default,
  sights: landmark.default,
  nightlife: martini.default,
  outdoors: trees.default,
  activities: compass.default,
  shopping: shoppingBag.default,
  spas: flower.default,
  hotels: bed.default,
  essentials: train.default,
};

export const getPinStyle = (category, isDark) => {
  const { icon, hue } =
    STYLES_BY_CATEGORY[category] ?? STYLES_BY_CATEGORY.landmark;
  return {
    iconNode: icon.__iconNode,
    color: PIN_COLORS[hue][isDark ? "dark" : "light"],
  };
};
