import { QUERY_KEYS } from "@api/queryKeys";
import { updateProfile } from "@api/services/profileService";
import i18n from "@i18n";

export const profileWrites = {
  updateProfile: {
    send: updateProfile,
    updateCache: (queryClient, profile) =>
      queryClient.setQueryData(QUERY_KEYS.profile, profile),
    describe: ({ displayName }) => ({
      title: i18n.t("profile.changeTitle"),
      text: displayName,
    }),
  },
};
