const ControlField = ({ control, value, onChange }) => {
  const fieldProps = {
    defaultValue: value,
    onChange: (event) => onChange(control.name, event.target.value),
  };
  const options = control.options.map((option) => (
    <option key={option}>{option}</option>
  ));

  return (
    <label>
      {control.label}
      {control.acceptsAnyText ? (
        <>
          <input list={control.name} {...fieldProps} />
          <datalist id={control.name}>{options}</datalist>
        </>
      ) : (
        <select key={value} {...fieldProps}>
          {options}
        </select>
      )}
    </label>
  );
};

export default ControlField;
