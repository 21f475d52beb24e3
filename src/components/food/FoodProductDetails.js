import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/layout';
import { useAppTheme } from '../../context/ThemeContext';
import { getLocalDate } from '../../domain/dates';
import { useDeleteFoodProduct } from '../../hooks/useDeleteFoodProduct';
import { useToday } from '../../hooks/useNow';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { formatDate } from '../../utils/formatDate';
import { formatFoodName, listNutrientSections } from '../../utils/formatFood';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ListCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Mascot } from '../illustrations/mascot/Mascot';
import { NutrientCard } from './NutrientCard';

const NAME_ONLY_MESSAGES = {
  notFound:
    'Open Food Facts does not list this food. Read the label on the package.',
  failed:
    'This food has not been looked up yet. The app tries again each time you open it online.',
};

function ProductHeading({ product, isSaved }) {
  const { isLargeText } = useAppTheme();
  const today = useToday();
  return (
    <View>
      <AppText variant="heading" isHeading>
        {formatFoodName(product)}
      </AppText>
      <View style={styles.details}>
        <View style={styles.detailsText}>
          {Boolean(product.brand) && <AppText>{product.brand}</AppText>}
          <AppText variant="secondary">{`Barcode ${product.barcode}`}</AppText>
          {isSaved && (
            <AppText variant="secondary">{`Saved ${formatDate(getLocalDate(product.fetchedAt), today)}`}</AppText>
          )}
        </View>
        {!isLargeText && <Mascot pose="read" size={80} />}
      </View>
    </View>
  );
}

function ProductLinks({ barcode }) {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  return (
    <ListCard>
      <ListRow
        title="Learn about sodium"
        onPress={() => navigation.navigate('Article', { articleId: 'sodium' })}
      />
      <ListRow
        role="link"
        title="Data from Open Food Facts"
        subtitle="Shared under the Open Database License (ODbL). It can have mistakes, so check the package."
        trailing={<Icon name="open-in-new" />}
        onPress={() =>
          openUrl(`https://world.openfoodfacts.org/product/${barcode}`)
        }
      />
    </ListCard>
  );
}

function SavedProductButtons({ product }) {
  const navigation = useNavigation();
  const deleteProduct = useDeleteFoodProduct();
  const { barcode, name, lookupStatus } = product;

  async function handleDelete() {
    if (await deleteProduct(product)) {
      navigation.goBack();
    }
  }

  return (
    <ButtonRow>
      <Button
        label="Edit name"
        icon="pencil"
        variant="tonal"
        onPress={() =>
          navigation.navigate('FoodNameForm', { barcode, name, lookupStatus })
        }
      />
      <Button
        label="Delete"
        icon="trash-can-outline"
        variant="dangerTonal"
        onPress={handleDelete}
      />
    </ButtonRow>
  );
}

/** A product's nutrients and credit, or the reason why it has only a name. */
export function FoodProductDetails({ product, isSaved, onRetry }) {
  const { barcode, lookupStatus } = product;
  return (
    <>
      <ProductHeading product={product} isSaved={isSaved} />
      {!isSaved && (
        <Notice
          tone="amber"
          isAlert
          message="This food was not saved. Your phone may be low on storage."
        />
      )}
      {listNutrientSections(product).map(section => (
        <NutrientCard key={section.title} {...section} />
      ))}
      {lookupStatus === 'found' ? (
        <ProductLinks barcode={barcode} />
      ) : (
        <Notice
          title="You typed this name"
          message={NAME_ONLY_MESSAGES[lookupStatus]}
        >
          {lookupStatus === 'failed' && (
            <Button
              label="Retry"
              icon="refresh"
              variant="surface"
              onPress={onRetry}
            />
          )}
        </Notice>
      )}
      {isSaved && <SavedProductButtons product={product} />}
    </>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  detailsText: { flex: 1 },
});
