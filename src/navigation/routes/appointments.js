import { AppointmentFormScreen } from '../../screens/myCopd/AppointmentFormScreen';
import { AppointmentPrepScreen } from '../../screens/myCopd/AppointmentPrepScreen';
import { PrepNotesFormScreen } from '../../screens/myCopd/PrepNotesFormScreen';
import { QuestionFormScreen } from '../../screens/myCopd/QuestionFormScreen';
import { SummaryPreviewScreen } from '../../screens/myCopd/SummaryPreviewScreen';

export const APPOINTMENT_SCREENS = {
  AppointmentForm: AppointmentFormScreen,
  AppointmentPrep: AppointmentPrepScreen,
  PrepNotesForm: PrepNotesFormScreen,
  QuestionForm: QuestionFormScreen,
  SummaryPreview: SummaryPreviewScreen,
};
