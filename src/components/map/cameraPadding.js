/** On a phone in landscape, the footer's card stands beside its buttons at this width. */
export const SIDE_CARD_WIDTH = 360;

const PIN_MARGIN = 8;
const PIN_HALF_WIDTH = 64;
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
    right: insets.right + PIN_HALF_WIDTH,
    bottom: getFooterHeight(hasSelection, breakpoint),
    left: insets.left + PIN_HALF_WIDTH + (hasSideCard ? SIDE_CARD_WIDTH : 0),
  };
};
