import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useServices } from '../../context/ServicesContext';
import { stepFlow } from '../../domain/readings';
import { useHaptics } from '../../hooks/useHaptics';
import { useGetLatestFlowQuery } from '../../store/readingApi';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { FieldFrame } from '../forms/FieldFrame';
import { TextField } from '../forms/TextField';

/** The oxygen flow, typed or stepped. It offers the last recorded flow and never prefills it. */
export function FlowField({ label, value, error, onChange, onBlur }) {
  const triggerHaptic = useHaptics();
  const { accessibility } = useServices();
  const { data: latestFlow = null } = useGetLatestFlowQuery();

  function selectFlow(text) {
    triggerHaptic('selection');
    accessibility.announceMessage(`${text} liters a minute`);
    onChange(text);
  }

  return (
    <>
      <FieldFrame label={label} error={error}>
        <View style={styles.row}>
          <IconButton
            icon="minus"
            label="Lower number"
            tone="green"
            onPress={() => selectFlow(stepFlow(value, -1))}
          />
          <View style={styles.input}>
            <TextField
              label={label}
              isLabelHidden
              value={value}
              onChange={onChange}
              onBlur={onBlur}
              accessibilityHint={error}
              isInvalid={Boolean(error)}
              unit="L/min"
              textVariant="heading"
              inputMode="decimal"
              returnKeyType="done"
            />
          </View>
          <IconButton
            icon="plus"
            label="Higher number"
            tone="green"
            onPress={() => selectFlow(stepFlow(value, 1))}
          />
        </View>
      </FieldFrame>
      {latestFlow !== null && (
        <Button
          label={`Same as last time: ${latestFlow} L/min`}
          variant="tonal"
          onPress={() => selectFlow(String(latestFlow))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { flex: 1 },
});
