import { AppointmentFormScreen } from '../../screens/myCopd/AppointmentFormScreen';
import { AppointmentPrepScreen } from '../../screens/myCopd/AppointmentPrepScreen';
import { HealthCalendarScreen } from '../../screens/myCopd/HealthCalendarScreen';
import { PrepNotesFormScreen } from '../../screens/myCopd/PrepNotesFormScreen';
import { QuestionFormScreen } from '../../screens/myCopd/QuestionFormScreen';
import { SummaryPreviewScreen } from '../../screens/myCopd/SummaryPreviewScreen';

export const APPOINTMENT_SCREENS = {
  AppointmentForm: AppointmentFormScreen,
  AppointmentPrep: AppointmentPrepScreen,
  HealthCalendar: HealthCalendarScreen,
  PrepNotesForm: PrepNotesFormScreen,
  QuestionForm: QuestionFormScreen,
  SummaryPreview: SummaryPreviewScreen,
};
