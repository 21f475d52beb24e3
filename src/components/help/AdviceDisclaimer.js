import { AppText } from '../common/AppText';

export function AdviceDisclaimer() {
  return (
    <AppText variant="secondary" align="center">
      Meadowlark does not give medical advice.
    </AppText>
  );
}
