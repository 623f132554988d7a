import { useState } from "react";
import BottomSheet from "./BottomSheet";
import DiscardSheet from "./DiscardSheet";

/** A `BottomSheet` that asks before it closes while `isDirty`. */
const FormSheet = ({ isDirty, onClose, children, ...sheetProps }) => {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <BottomSheet
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
      {...sheetProps}
    >
      {children}
      {isConfirming && (
        <DiscardSheet
          onDiscard={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </BottomSheet>
  );
};

export default FormSheet;
