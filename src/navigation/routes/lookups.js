import { AirLocationScreen } from '../../screens/myCopd/AirLocationScreen';
import { AirQualityScreen } from '../../screens/myCopd/AirQualityScreen';
import { FoodHistoryScreen } from '../../screens/myCopd/FoodHistoryScreen';
import { FoodNameFormScreen } from '../../screens/myCopd/FoodNameFormScreen';
import { FoodProductScreen } from '../../screens/myCopd/FoodProductScreen';
import { FoodScannerScreen } from '../../screens/myCopd/FoodScannerScreen';

export const LOOKUP_SCREENS = {
  AirLocation: AirLocationScreen,
  AirQuality: AirQualityScreen,
  FoodHistory: FoodHistoryScreen,
  FoodNameForm: FoodNameFormScreen,
  FoodProduct: FoodProductScreen,
  FoodScanner: FoodScannerScreen,
};
