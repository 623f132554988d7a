import Button from "./Button";

/** A filter or choice when `isSelected` is given, and a one-tap suggestion otherwise. */
const Chip = ({ isSelected, variant = "muted", ...buttonProps }) => (
  <Button
    isCompact
    role={isSelected === undefined ? "button" : "checkbox"}
    aria-checked={isSelected}
    variant={isSelected ? "primary" : variant}
    {...buttonProps}
  />
);

export default Chip;
