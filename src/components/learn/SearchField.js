import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { IconButton } from '../common/IconButton';
import { TextField } from '../forms/TextField';

/** The article search input, with a clear button while it holds text. */
export function SearchField({ query, onChange }) {
  const { isLargeText } = useAppTheme();
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          label="Search articles"
          isLabelHidden
          placeholder={isLargeText ? 'Search' : 'Search articles'}
          icon={isLargeText ? null : 'magnify'}
          value={query}
          onChange={onChange}
          autoCapitalize="none"
          enterKeyHint="search"
        />
      </View>
      {query !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            label="Clear search"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1 },
  clearButton: { marginBottom: SPACING.xs },
});
