import { memo } from 'react';
import { useController } from 'react-hook-form';

// Validating dependent fields notifies every controller of the form, changed or not.
const MemoizedField = memo(function MemoizedFieldView({
  component: Field,
  ...fieldProps
}) {
  return <Field {...fieldProps} />;
});

/**
 * Binds a field `component` to the value `name` of the enclosing form. `dependentNames` lists the
 * fields to validate again when this one changes.
 */
export function FormField({ name, dependentNames, ...fieldProps }) {
  const { field, fieldState } = useController({
    name,
    rules: { deps: dependentNames },
  });
  return (
    <MemoizedField
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
