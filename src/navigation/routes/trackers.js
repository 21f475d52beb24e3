import { OximeterGuideScreen } from '../../screens/myCopd/OximeterGuideScreen';
import { QuitFormScreen } from '../../screens/myCopd/QuitFormScreen';
import { QuitSmokingScreen } from '../../screens/myCopd/QuitSmokingScreen';
import { ReadingFormScreen } from '../../screens/myCopd/ReadingFormScreen';
import { ReadingsScreen } from '../../screens/myCopd/ReadingsScreen';
import { SputumFormScreen } from '../../screens/myCopd/SputumFormScreen';
import { SputumLogScreen } from '../../screens/myCopd/SputumLogScreen';

export const TRACKER_SCREENS = {
  OximeterGuide: OximeterGuideScreen,
  QuitForm: QuitFormScreen,
  QuitSmoking: QuitSmokingScreen,
  ReadingForm: ReadingFormScreen,
  Readings: ReadingsScreen,
  SputumForm: SputumFormScreen,
  SputumLog: SputumLogScreen,
};
