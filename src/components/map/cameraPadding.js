import { spacing } from "@assets/tokens";

/** On a phone in landscape, the footer's card stands beside its buttons at this width. */
export const SIDE_CARD_WIDTH = 360;

const PIN_MARGIN = 8;
const SELECTED_PIN_HEIGHT = 50;
// Estimates, because the camera moves before the footer is measured.
const FOOTER_HEIGHTS = { buttons: 70, card: 270, largeTextCard: 440 };

const getFooterHeight = (hasCard, { isLandscapePhone, hasLargeText }) => {
  if (!hasCard || isLandscapePhone) {
    return FOOTER_HEIGHTS.buttons;
  }
  return hasLargeText ? FOOTER_HEIGHTS.largeTextCard : FOOTER_HEIGHTS.card;
};

/** Returns the margins of the Map tab in which controls would cover a pin. */
export const computeCameraPadding = ({ insets, hasSelection, breakpoint }) => {
  const hasSideCard = hasSelection && breakpoint.isLandscapePhone;
  return {
    top: insets.top + (hasSelection ? SELECTED_PIN_HEIGHT : PIN_MARGIN),
    right: insets.right + spacing.xl,
    bottom: getFooterHeight(hasSelection, breakpoint),
    left: insets.left + spacing.xl + (hasSideCard ? SIDE_CARD_WIDTH : 0),
  };
};
