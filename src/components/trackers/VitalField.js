import { useEffect, useState } from 'react';
import { isCriticalValue, isPartialValue } from '../../domain/readings';
import { useEmergencyNumber } from '../../hooks/useEmergencyNumber';
import { Notice } from '../common/Notice';
import { TextField } from '../forms/TextField';
import { EmergencyCallButton } from '../help/CallButtons';
import { ScrollTarget } from './ScrollTarget';

const TYPING_TIMEOUT_MS = 4000;

function CriticalValueNotice() {
  const { numberText } = useEmergencyNumber();
  return (
    <ScrollTarget>
      <Notice
        tone="red"
        title="Check the number"
        message={`If it is right, call ${numberText}.`}
        isAlert
      >
        <EmergencyCallButton />
      </Notice>
    </ScrollTarget>
  );
}

/**
 * An SpO2 or pulse input. The first digits of a valid value ("10" of "105") raise no message until
 * the field loses focus or typing stops.
 */
export function VitalField({ limits, value, error, onBlur, ...fieldProps }) {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setSettledValue(value),
      TYPING_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [value]);
  const isIncomplete = value !== settledValue && isPartialValue(value, limits);

  function handleBlur() {
    setSettledValue(value);
    onBlur();
  }

  return (
    <>
      <TextField
        value={value}
        error={isIncomplete ? undefined : error}
        onBlur={handleBlur}
        textVariant="heading"
        inputMode="numeric"
        returnKeyType="done"
        {...fieldProps}
      />
      {!isIncomplete && isCriticalValue(value, limits) && (
        <CriticalValueNotice />
      )}
    </>
  );
}
