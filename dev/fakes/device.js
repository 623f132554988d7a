/**
 * Returns the state that fakes share.
 *
 * A control is `{ name, label, options }`; its first option is the default. `values` holds the
 * chosen options and has the `get` and `set` of a `Map`. `events` lists what fakes did outside the
 * app, such as sharing a link. `confirm` stands in for a system prompt and resolves to a boolean.
 */
export const createFakeDevice = ({
  apiUrl,
  values = new Map(),
  confirm = async () => true,
}) => {
  const events = [];
  return {
    apiUrl,
    confirm,
    events,
    values,
    getControl: (control) => values.get(control.name) ?? control.options[0],
    setControl: (control, value) => values.set(control.name, value),
    recordEvent: (type, detail) => events.push({ type, detail }),
  };
};
