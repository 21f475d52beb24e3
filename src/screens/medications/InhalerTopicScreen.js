import { AppText } from '../../components/common/AppText';
import { BulletList } from '../../components/common/BulletList';
import { Card } from '../../components/common/Card';
import { GetHelpButton } from '../../components/common/GetHelpButton';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SourceList } from '../../components/common/SourceList';
import { InhalerDrawing } from '../../components/illustrations/inhalers/InhalerDrawing';
import { TypeChooser } from '../../components/inhaler/TypeChooser';
import { findInhalerDevice } from '../../content/inhalers';
import { COACH_ENDING } from '../../content/inhalers/coach';
import { formatReviewNote } from '../../utils/formatArticle';
import { formatSpokenLines } from '../../utils/formatText';

// The mistakes page shows correct use, so that nobody copies a picture of an error.
const TOPIC_SCENE_IDS = {
  priming: 'priming',
  mistakes: 'inhale',
  cleaning: 'cleaning',
  safety: 'rinse',
};

/** One of a device's `topics`. */
export function InhalerTopicScreen({ route }) {
  const { deviceId, topicId } = route.params ?? {};
  const device = findInhalerDevice(deviceId);
  const topic = device?.topics[topicId];
  if (!topic) {
    return <TypeChooser />;
  }
  return (
    <Screen
      title={device.title}
      listenText={formatSpokenLines([
        topic.title,
        ...topic.items,
        COACH_ENDING.title,
      ])}
      footer={topicId === 'safety' && <GetHelpButton />}
    >
      <InhalerDrawing deviceId={deviceId} sceneId={TOPIC_SCENE_IDS[topicId]} />
      {topicId === 'mistakes' && (
        <AppText variant="secondary" align="center">
          The picture shows the right way.
        </AppText>
      )}
      <AppText variant="heading" isHeading>
        {topic.title}
      </AppText>
      <Card>
        <BulletList items={topic.items} />
      </Card>
      <Notice
        title={COACH_ENDING.title}
        message={formatReviewNote(device.reviewedOn)}
      />
      <SectionHeader title="Sources" />
      <SourceList sourceIds={topic.sourceIds} />
    </Screen>
  );
}
