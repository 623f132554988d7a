import { SvgXml } from "react-native-svg";
import { COMPANION_ARTWORK_BY_STAGE, companionColors } from "@assets/companion";
import { getIllustrationXml } from "@assets/illustrations";
import Illustration from "@components/Illustration";
import { useTheme } from "@hooks/useTheme";

const COLOR_PATTERN = /#[0-9A-F]{6}/g;

/** A stage's artwork, or its silhouette while it is locked. */
const StageThumbnail = ({ stage, size, isLocked = false }) => {
  const { isDark } = useTheme();
  const { illustration } = COMPANION_ARTWORK_BY_STAGE[stage];

  if (!isLocked) {
    return <Illustration name={illustration} width={size} />;
  }
  const color = isDark
    ? companionColors.darkSilhouette
    : companionColors.lightSilhouette;
  const xml = getIllustrationXml(illustration).replace(COLOR_PATTERN, color);
  return <SvgXml aria-hidden xml={xml} width={size} height={size} />;
};

export default StageThumbnail;
