import {
  activateKeepAwake,
  deactivateKeepAwake,
} from "@sayem314/react-native-keep-awake";

export const keepAwake = {
  preventSleep: activateKeepAwake,
  allowSleep: deactivateKeepAwake,
};
