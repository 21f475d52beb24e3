import { removeItem, replaceItem } from '../../../domain/collections';
import {
  BLANK_COURSE_STEP,
  MAX_STEP_COUNT,
} from '../../../domain/medicationForm';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { FieldFrame } from '../../forms/FieldFrame';
import { FieldPair } from '../../forms/FieldPair';
import { TextField } from '../../forms/TextField';

/** `value` is an array of `{ doseText, dayCount }`, both as typed. */
export function CourseStepsField({ value: steps, error, onChange }) {
  const changeStep = (index, changes) =>
    onChange(replaceItem(steps, index, { ...steps[index], ...changes }));
  return (
    <FieldFrame
      label="Steps"
      hint="Copy each step from the label, in order."
      error={error}
    >
      {steps.map((step, index) => (
        <Card key={index}>
          <FieldPair>
            <TextField
              label={`Step ${index + 1} dose`}
              value={step.doseText}
              autoCapitalize="none"
              onChange={doseText => changeStep(index, { doseText })}
            />
            <TextField
              label={`Step ${index + 1} days`}
              value={step.dayCount}
              inputMode="numeric"
              onChange={dayCount => changeStep(index, { dayCount })}
            />
          </FieldPair>
          {steps.length > 1 && (
            <Button
              label={`Remove step ${index + 1}`}
              variant="dangerText"
              onPress={() => onChange(removeItem(steps, index))}
            />
          )}
        </Card>
      ))}
      {steps.length < MAX_STEP_COUNT && (
        <Button
          label="Add another step"
          icon="plus"
          variant="tonal"
          onPress={() => onChange([...steps, BLANK_COURSE_STEP])}
        />
      )}
    </FieldFrame>
  );
}
