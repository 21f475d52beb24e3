import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useHaptics } from '../../hooks/useHaptics';
import { SAVE_FAILURE_MESSAGE } from '../../hooks/useRecordAction';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { DiscardGuard } from './DiscardGuard';
import { SaveButton } from './SaveButton';

/** Holds a function that closes the form without saving or asking. */
export const CloseFormContext = createContext(null);

/**
 * A Screen around a `form` from useValidatedForm. It saves once however often Save is tapped,
 * keeps the values when the write fails, and asks before discarding changes.
 * @param onSave receives the schema's output and returns a promise that rejects on failure
 * @param onSaved receives the result of `onSave`; the default goes back
 */
export function FormScreen({
  form,
  onSave,
  onSaved,
  saveLabel = 'Save',
  children,
  ...screenProps
}) {
  const navigation = useNavigation();
  const triggerHaptic = useHaptics();
  const { isDirty } = useFormState({ control: form.control });
  const [outcome, setOutcome] = useState({ status: 'editing' });
  const hasSaveStarted = useRef(false);
  const isFinished = ['saved', 'closed'].includes(outcome.status);

  async function saveValues(values) {
    if (hasSaveStarted.current) {
      return;
    }
    hasSaveStarted.current = true;
    setOutcome({ status: 'saving' });
    try {
      setOutcome({ status: 'saved', result: await onSave(values) });
      triggerHaptic('success');
    } catch {
      hasSaveStarted.current = false;
      setOutcome({ status: 'failed' });
      triggerHaptic('warning');
    }
  }

  // Leaving waits for the render that disables DiscardGuard.
  const leaveScreen = useEffectEvent(() =>
    outcome.status === 'saved' && onSaved
      ? onSaved(outcome.result)
      : navigation.goBack(),
  );
  useEffect(() => {
    if (isFinished) {
      leaveScreen();
    }
  }, [isFinished]);

  const footer = (
    <>
      {outcome.status === 'failed' && (
        <Notice tone="red" message={SAVE_FAILURE_MESSAGE} isAlert />
      )}
      <SaveButton
        label={outcome.status === 'saving' ? 'Saving…' : saveLabel}
        schema={form.schema}
        onPress={() => form.handleSubmit(saveValues)()}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen exitKind="close" footer={footer} {...screenProps}>
        <CloseFormContext value={() => setOutcome({ status: 'closed' })}>
          {children}
        </CloseFormContext>
      </Screen>
      <DiscardGuard hasUnsavedChanges={isDirty && !isFinished} />
    </FormProvider>
  );
}
