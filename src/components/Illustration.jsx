import { memo, useId, useMemo } from "react";
import { SvgXml } from "react-native-svg";
import { getIllustrationXml } from "@assets/illustrations";

const ID_PREFIX_PATTERN = / id="|url\(#/g;

/** Draws the SVG file `name` of `assets/illustrations/source`. It is decorative. */
const Illustration = ({
  name,
  palette,
  width,
  height = width,
  ...svgProps
}) => {
  const instanceId = useId().replace(/\W/g, "");
  // Unique ids keep instances with different palettes from sharing a gradient.
  const xml = useMemo(
    () =>
      getIllustrationXml(name, palette).replace(
        ID_PREFIX_PATTERN,
        `$&${instanceId}`,
      ),
    [name, palette, instanceId],
  );

  return (
    <SvgXml aria-hidden xml={xml} width={width} height={height} {...svgProps} />
  );
};

export default memo(Illustration);
