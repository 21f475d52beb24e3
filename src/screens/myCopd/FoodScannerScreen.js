import { Button } from '../../components/common/Button';
import { MascotMessage } from '../../components/common/MascotMessage';
import { Notice } from '../../components/common/Notice';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { BarcodeForm } from '../../components/food/BarcodeForm';
import { BarcodeScanner } from '../../components/food/BarcodeScanner';
import { FoodList } from '../../components/food/FoodList';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useListFoodProductsQuery,
  useMarkFoodProductScannedMutation,
} from '../../store/foodApi';

const RECENT_PRODUCT_COUNT = 3;
const LISTEN_TEXT =
  'Hold the barcode of a food inside the frame. Or type the digits under the bars, then tap Look up. Foods you look up are saved on this phone.';

export function FoodScannerScreen({ navigation }) {
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const recentQuery = useListFoodProductsQuery({ limit: RECENT_PRODUCT_COUNT });
  const [markFoodProductScanned] = useMarkFoodProductScannedMutation();

  function handleBarcodeRead(barcode) {
    // This only reorders the history, so a failed write need not block the result.
    markFoodProductScanned(barcode);
    navigation.navigate('FoodProduct', { barcode });
  }

  return (
    <Screen title="Food Scanner" listenText={LISTEN_TEXT}>
      {!isOnline && (
        <Notice
          tone="amber"
          icon="wifi-off"
          title="You are offline"
          message="Saved foods still work."
        />
      )}
      {/* On a small phone, the form fits above the keyboard only without the camera. */}
      {!isKeyboardVisible && (
        <BarcodeScanner onBarcodeRead={handleBarcodeRead} />
      )}
      <BarcodeForm onBarcodeRead={handleBarcodeRead} />
      <SectionHeader title="Recent foods" />
      <QueryView query={recentQuery}>
        {({ products }) =>
          products.length === 0 ? (
            <MascotMessage
              pose="read"
              message="Foods you look up are saved here. They work offline too."
            />
          ) : (
            <>
              <FoodList products={products} />
              <Button
                label="All saved foods"
                icon="history"
                variant="tonal"
                onPress={() => navigation.navigate('FoodHistory')}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
