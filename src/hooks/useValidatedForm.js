import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';

/** A react-hook-form instance that validates with the valibot `schema` on change and on blur. */
export function useValidatedForm(schema, defaultValues) {
  const form = useForm({
    defaultValues,
    mode: 'all',
    // Without this, an error in one field hides the rules that span several fields.
    criteriaMode: 'all',
    resolver: valibotResolver(schema),
  });
  return { ...form, schema };
}
