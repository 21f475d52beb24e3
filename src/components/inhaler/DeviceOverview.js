import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { COACH_TITLE, LEAFLET_NOTE } from '../../content/inhalers/coach';
import { formatReviewNote } from '../../utils/formatArticle';
import { formatSpokenLines } from '../../utils/formatText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Screen } from '../common/Screen';
import { InhalerPortrait } from '../illustrations/inhalers/InhalerPortrait';
import { ReviewNote } from '../learn/ReviewNote';
import { TopicLinks } from './TopicLinks';

/** The first page of a device's coach. */
export function DeviceOverview({ device }) {
  const navigation = useNavigation();
  const introduction = `${device.steps.length} steps, at your own pace. ${LEAFLET_NOTE}`;
  const reviewNote = formatReviewNote(device.reviewedOn);

  function openSteps({ isNarrated }) {
    navigation.navigate('InhalerSteps', { deviceId: device.id, isNarrated });
  }

  return (
    <Screen
      title={COACH_TITLE}
      listenText={formatSpokenLines([device.title, reviewNote, introduction])}
      footer={
        <ButtonRow weights={[1, 3]}>
          <Button
            label="With voice"
            icon="account-voice"
            variant="tonal"
            onPress={() => openSteps({ isNarrated: true })}
          />
          <Button
            label="Start"
            trailingIcon="arrow-right"
            onPress={() => openSteps({ isNarrated: false })}
          />
        </ButtonRow>
      }
    >
      <InhalerPortrait deviceId={device.id} size={170} />
      <View>
        <AppText variant="heading" isHeading>
          {device.title}
        </AppText>
        <ReviewNote reviewedOn={device.reviewedOn} />
      </View>
      <AppText>{introduction}</AppText>
      <TopicLinks device={device} />
    </Screen>
  );
}
