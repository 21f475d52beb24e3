import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SourceList } from '../../components/common/SourceList';
import { TypeChooser } from '../../components/inhaler/TypeChooser';
import { findInhalerDevice } from '../../content/inhalers';
import { LEAFLET_NOTE } from '../../content/inhalers/coach';
import { formatReviewNote } from '../../utils/formatArticle';

/** The sources of all the steps and topics of `deviceId`. */
export function InhalerSourcesScreen({ route }) {
  const device = findInhalerDevice(route.params?.deviceId);
  if (!device) {
    return <TypeChooser />;
  }
  return (
    <Screen title={device.title}>
      <AppText variant="heading" isHeading>
        Sources
      </AppText>
      <Notice
        title={formatReviewNote(device.reviewedOn)}
        message={LEAFLET_NOTE}
      />
      <SourceList sourceIds={device.sourceIds} />
    </Screen>
  );
}
