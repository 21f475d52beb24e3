import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { MascotMessage } from '../../components/common/MascotMessage';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { FoodProductDetails } from '../../components/food/FoodProductDetails';
import { describeNutrients } from '../../components/food/NutrientCard';
import { ScanPrompt } from '../../components/food/ScanPrompt';
import { MascotWithSign } from '../../components/illustrations/MascotWithSign';
import { LOOKUP_PROBLEMS } from '../../content/food';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  useGetFoodProductQuery,
  useLookUpFoodProductQuery,
} from '../../store/foodApi';
import { formatFoodName, listNutrientSections } from '../../utils/formatFood';

const TITLE = 'Food facts';

function describeProduct(product) {
  return [
    formatFoodName(product),
    product.brand,
    ...listNutrientSections(product).map(describeNutrients),
  ]
    .filter(Boolean)
    .join('. ');
}

function FoodLookup({ barcode, navigation }) {
  const showSnackbar = useSnackbar();
  const productQuery = useGetFoodProductQuery(barcode);
  const lookupQuery = useLookUpFoodProductQuery(barcode, {
    refetchOnMountOrArgChange: true,
  });
  const { status, unsavedProduct } = lookupQuery.currentData ?? {};
  const product = unsavedProduct ?? productQuery.currentData;
  const isSettled = !lookupQuery.isFetching && !productQuery.isFetching;
  const problem = isSettled ? LOOKUP_PROBLEMS[status] : null;
  useAnnouncement(product ? formatFoodName(product) : problem?.title);

  // Offline, a retry fails at once and the screen does not change, so a message confirms the tap.
  async function handleRetry() {
    const { data: result } = await lookupQuery.refetch();
    if (['offline', 'failed'].includes(result?.status)) {
      showSnackbar({ message: 'That did not work. Please try again later.' });
    }
  }

  function renderContent() {
    if (product) {
      return (
        <FoodProductDetails
          product={product}
          isSaved={!unsavedProduct}
          onRetry={handleRetry}
        />
      );
    }
    if (lookupQuery.isError || productQuery.isError) {
      return <ErrorState onRetry={handleRetry} />;
    }
    if (!problem) {
      return (
        <>
          <MascotMessage pose="read" message="Looking up this food." />
          <Skeleton rowCount={4} />
        </>
      );
    }
    const isNotFound = status === 'notFound';
    return (
      <EmptyState
        picture={<MascotWithSign icon={problem.icon} />}
        title={problem.title}
        message={problem.message}
      >
        {!isNotFound && (
          <Button label="Retry" icon="refresh" onPress={handleRetry} />
        )}
        <Button
          label="Type its name"
          icon="pencil"
          variant={isNotFound ? 'primary' : 'tonal'}
          onPress={() =>
            navigation.navigate('FoodNameForm', {
              barcode,
              lookupStatus: isNotFound ? 'notFound' : 'failed',
            })
          }
        />
      </EmptyState>
    );
  }

  return (
    <Screen
      title={TITLE}
      listenText={
        product
          ? describeProduct(product)
          : problem && `${problem.title}. ${problem.message}`
      }
      footer={
        <Button
          label="Scan another food"
          icon="barcode-scan"
          variant={product ? 'primary' : 'outlined'}
          onPress={() => navigation.popTo('FoodScanner')}
        />
      }
    >
      {renderContent()}
      {!product && (
        <AppText variant="secondary" align="center">
          Barcode {barcode}
        </AppText>
      )}
    </Screen>
  );
}

/** Shows the product for `barcode`, from the cache or else from the provider. */
export function FoodProductScreen({ navigation, route }) {
  const barcode = route.params?.barcode;
  return barcode ? (
    <FoodLookup barcode={barcode} navigation={navigation} />
  ) : (
    <Screen title={TITLE}>
      <ScanPrompt title="No food chosen" />
    </Screen>
  );
}
