/** RTK Query hook options. By default a component renders again whenever its request starts or ends. */

/** For a mutation whose caller awaits the trigger's promise and shows no request state. */
export const TRIGGER_ONLY = { selectFromResult: () => ({}) };

/** For a mutation whose caller shows only a failure. */
export const ERROR_ONLY = { selectFromResult: ({ isError }) => ({ isError }) };

/** For a query whose caller shows no loading or error state. */
export const DATA_ONLY = {
  selectFromResult: ({ data, currentData }) => ({ data, currentData }),
};
