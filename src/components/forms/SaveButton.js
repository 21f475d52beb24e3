import { get, useFormState, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

/** Disabled while the form fails `schema`. It names the first problem that no field shows yet. */
export function SaveButton({ label, schema, onPress }) {
  const values = useWatch();
  const { errors } = useFormState();
  const [firstIssue] = v.safeParse(schema, values).issues ?? [];
  const isIssueUnshown = firstIssue && !get(errors, v.getDotPath(firstIssue));
  return (
    <>
      {isIssueUnshown && (
        <AppText variant="secondary" align="center">
          {firstIssue.message}
        </AppText>
      )}
      <Button
        label={label}
        isDisabled={Boolean(firstIssue)}
        onPress={onPress}
      />
    </>
  );
}
