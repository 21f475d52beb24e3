import { useController } from 'react-hook-form';

/**
 * Binds a field `component` to the value `name` of the enclosing form. `dependentNames` lists the
 * fields to validate again when this one changes.
 */
export function FormField({
  name,
  component: Field,
  dependentNames,
  ...fieldProps
}) {
  const { field, fieldState } = useController({
    name,
    rules: { deps: dependentNames },
  });
  return (
    <Field
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
