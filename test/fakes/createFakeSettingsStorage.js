/** String storage whose entries are `[key, value]` pairs. `saveValues` receives each new state. */
export function createFakeSettingsStorage({
  initialValues = {},
  saveValues,
} = {}) {
  let values = initialValues;
  async function replaceValues(newValues) {
    values = newValues;
    saveValues?.(values);
  }
  return {
    getEntries: async keys => keys.map(key => [key, values[key] ?? null]),
    setEntries: entries =>
      replaceValues({ ...values, ...Object.fromEntries(entries) }),
    clearEntries: () => replaceValues({}),

    getValues: () => values,
  };
}
