/**
 * Describes the visible screen's small targets, unnamed controls and horizontal overflow.
 * `page.evaluate` serialises this function, so it cannot refer to anything outside itself.
 */
export const findLayoutProblems = () => {
  const MIN_TARGET_SIZE = 44;
  const CONTROL_SELECTOR =
    "input, textarea, button, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]";

  const root = [...document.querySelectorAll("[role=dialog]")].at(-1);
  const listVisibleElements = (selector) =>
    [...(root ?? document.body).querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true }) &&
        !element.closest("[aria-hidden=true]"),
    );
  const getName = (element) =>
    (element.ariaLabel || element.textContent).trim().slice(0, 50);
  const isInHorizontalList = (element) =>
    element !== null &&
    (getComputedStyle(element).overflow === "auto hidden" ||
      isInHorizontalList(element.parentElement));

  const checkControl = (control) => {
    const { offsetWidth: width, offsetHeight: height } = control;
    // A switch has the platform's size, and WCAG exempts a link within a sentence.
    const isExempt =
      control.role === "switch" ||
      getComputedStyle(control).display === "inline";
    return [
      !getName(control) && `unnamed ${control.role ?? control.localName}`,
      !isExempt &&
        Math.min(width, height) < MIN_TARGET_SIZE &&
        `${width}x${height} target "${getName(control)}"`,
    ];
  };

  const checkText = (text) => {
    const { left, right } = text.getBoundingClientRect();
    const isOffScreen = left < -1 || right > window.innerWidth + 1;
    return (
      isOffScreen &&
      !isInHorizontalList(text) &&
      `horizontal overflow of "${getName(text)}"`
    );
  };

  const problems = [
    ...listVisibleElements(CONTROL_SELECTOR).flatMap(checkControl),
    ...listVisibleElements(`[dir=auto], ${CONTROL_SELECTOR}`).map(checkText),
  ];
  return [...new Set(problems.filter(Boolean))];
};
