import { InhalerCoachScreen } from '../../screens/medications/InhalerCoachScreen';
import { InhalerSourcesScreen } from '../../screens/medications/InhalerSourcesScreen';
import { InhalerStepsScreen } from '../../screens/medications/InhalerStepsScreen';
import { InhalerTopicScreen } from '../../screens/medications/InhalerTopicScreen';

export const INHALER_SCREENS = {
  InhalerCoach: InhalerCoachScreen,
  InhalerSteps: InhalerStepsScreen,
  InhalerTopic: InhalerTopicScreen,
  InhalerSources: InhalerSourcesScreen,
};
