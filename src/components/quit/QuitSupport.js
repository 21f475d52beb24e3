import { QUIT_GUIDE } from '../../content/trackerGuides';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { CallButton } from '../help/CallButtons';

/** The quit line and the oxygen fire warning. */
export function QuitSupport() {
  const { name, phoneNumber, description } = QUIT_GUIDE.quitLine;
  return (
    <>
      <Card>
        <AppText variant="subheading" isHeading>
          Free help to quit
        </AppText>
        <AppText>{description}</AppText>
        <AppText variant="bodyStrong">{phoneNumber}</AppText>
        <CallButton label={`Call ${name}`} phoneNumber={phoneNumber} />
      </Card>
      <Notice
        tone="amber"
        icon="fire-alert"
        title={QUIT_GUIDE.oxygenWarningTitle}
        message={QUIT_GUIDE.oxygenWarning}
      />
    </>
  );
}
