import BottomSheet from "./BottomSheet";
import OptionList from "./OptionList";
import QueryBoundary from "./QueryBoundary";

/** A sheet for choosing one of the items of `query`. Choosing closes it. */
const OptionSheet = ({
  title,
  query,
  convertToOption,
  value,
  onSelect,
  onClose,
}) => {
  const selectOption = (selectedValue) => {
    onSelect(selectedValue);
    onClose();
  };

  return (
    <BottomSheet title={title} isFullHeight onClose={onClose}>
      <QueryBoundary query={query}>
        {(items) => (
          <OptionList
            options={items.map(convertToOption)}
            value={value}
            onSelect={selectOption}
          />
        )}
      </QueryBoundary>
    </BottomSheet>
  );
};

export default OptionSheet;
