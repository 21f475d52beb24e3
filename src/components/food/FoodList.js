import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { formatFoodName, formatSodiumSummary } from '../../utils/formatFood';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

const BASIS_ICONS = { g: 'silverware-fork-knife', ml: 'cup' };

/** Saved products that open on a tap. With `onDelete`, a delete button replaces each row's icons. */
export function FoodList({ products, onDelete }) {
  const navigation = useNavigation();
  const { isLargeText } = useAppTheme();
  return (
    <ListCard>
      {products.map(product => (
        <View key={product.barcode} style={!isLargeText && styles.row}>
          <ListRow
            icon={onDelete ? null : BASIS_ICONS[product.basisUnit]}
            tone="violet"
            trailing={onDelete ? false : undefined}
            title={formatFoodName(product)}
            subtitle={product.brand}
            onPress={() =>
              navigation.navigate('FoodProduct', { barcode: product.barcode })
            }
            style={!isLargeText && styles.link}
          >
            <AppText variant="secondary">
              {formatSodiumSummary(product)}
            </AppText>
          </ListRow>
          {onDelete && (
            <View style={[styles.action, isLargeText && styles.stackedAction]}>
              <IconButton
                icon="trash-can-outline"
                label={`Delete ${formatFoodName(product)}`}
                tone="neutral"
                onPress={() => onDelete(product)}
              />
            </View>
          )}
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  link: { flex: 1, paddingRight: SPACING.sm },
  action: { paddingRight: SPACING.lg },
  stackedAction: { padding: SPACING.lg, paddingTop: SPACING.sm },
});
