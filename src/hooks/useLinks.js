import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { getLinkAction, getLinkPath } from "@navigation/links";
import { setPendingLinkPath } from "@redux/slices/sessionSlice";
import { useServices } from "./useServices";

/** Stores each link that opens the app, whether or not a user is signed in. */
export const useLinkListener = () => {
  const { links } = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    const storeLink = (url) =>
      url && dispatch(setPendingLinkPath(getLinkPath(url)));
    links.getInitialUrl().then(storeLink);
    return links.subscribe(storeLink);
  }, [dispatch, links]);
};

/** Opens the stored link. Its caller mounts only after sign-in and Onboarding. */
export const usePendingLinkNavigation = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const pendingLinkPath = useSelector((state) => state.session.pendingLinkPath);

  useEffect(() => {
    if (pendingLinkPath === null) {
      return;
    }
    // Navigators store their initial state after this effect, which would overwrite the action.
    const timer = setTimeout(() => {
      const action = getLinkAction(pendingLinkPath);
      if (action) {
        navigation.dispatch(action);
      }
      dispatch(setPendingLinkPath(null));
    });
    return () => clearTimeout(timer);
  }, [dispatch, navigation, pendingLinkPath]);
};
