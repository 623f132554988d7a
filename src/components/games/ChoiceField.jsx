import Field from "@components/Field";
import SegmentedControl from "@components/SegmentedControl";

/** A labelled choice between `values`. `getLabel` returns the text of each. */
const ChoiceField = ({ label, hint, values, getLabel, value, onChange }) => (
  <Field label={label} hint={hint}>
    <SegmentedControl
      label={label}
      options={values.map((item) => ({ value: item, label: getLabel(item) }))}
      value={value}
      onChange={onChange}
    />
  </Field>
);

export default ChoiceField;
