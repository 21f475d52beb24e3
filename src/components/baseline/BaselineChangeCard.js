import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, SPACING } from '../../config/layout';
import { useToday } from '../../hooks/useNow';
import { useListTodayBaselineChangesQuery } from '../../store/baselineApi';
import { formatTodayBaselineChange } from '../../utils/formatBaselineChange';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { GetHelpButton } from '../common/GetHelpButton';
import { Notice } from '../common/Notice';
import { RouteButton } from '../common/RouteButton';
import { BaselineResetDialog } from './BaselineResetDialog';

/** On Today: one card for all of today's changes from the baseline, and nothing without one. */
export function BaselineChangeCard() {
  const { currentData: changes = [] } =
    useListTodayBaselineChangesQuery(useToday());
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (changes.length === 0) {
    return null;
  }
  const changesText = changes.map(formatTodayBaselineChange).join('\n');
  return (
    <Notice
      icon="chart-timeline-variant"
      title="Different from your usual"
      message={`${changesText} Contact your clinician.`}
    >
      <ButtonRow>
        <GetHelpButton variant="dangerSurface" />
        <RouteButton routeName="ActionPlan" label="My plan" variant="surface" />
      </ButtonRow>
      <Button
        label="This is my new usual"
        variant="text"
        onPress={() => setIsDialogOpen(true)}
        style={styles.resetButton}
      />
      {isDialogOpen && (
        <BaselineResetDialog
          changes={changes}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  resetButton: {
    minHeight: MIN_TOUCH_TARGET,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
});
