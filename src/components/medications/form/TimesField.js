import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../config/layout';
import { removeItem, replaceItem } from '../../../domain/collections';
import { MAX_TIME_COUNT } from '../../../domain/medicationForm';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { FieldFrame } from '../../forms/FieldFrame';
import { TimeField } from '../../forms/TimeField';

/** `value` is an array of local times, with null for a row that has none yet. */
export function TimesField({ value: times, error, onChange }) {
  return (
    <FieldFrame label="Times of day" error={error}>
      {times.map((localTime, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.time}>
            <TimeField
              label={`Time ${index + 1}`}
              isLabelHidden
              value={localTime}
              onChange={newTime => onChange(replaceItem(times, index, newTime))}
            />
          </View>
          {times.length > 1 && (
            <IconButton
              icon="close"
              label={`Remove time ${index + 1}`}
              onPress={() => onChange(removeItem(times, index))}
            />
          )}
        </View>
      ))}
      {times.length < MAX_TIME_COUNT && (
        <Button
          label="Add another time"
          icon="plus"
          variant="tonal"
          onPress={() => onChange([...times, null])}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  time: { flex: 1 },
});
