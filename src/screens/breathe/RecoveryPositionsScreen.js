import { ContentReferences } from '../../components/breathing/ContentReferences';
import { AppText } from '../../components/common/AppText';
import { BulletList } from '../../components/common/BulletList';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { Card } from '../../components/common/Card';
import { GetHelpButton } from '../../components/common/GetHelpButton';
import { Screen } from '../../components/common/Screen';
import { RecoveryPicture } from '../../components/illustrations/figures/RecoveryPicture';
import {
  RECOVERY_GUIDANCE,
  RECOVERY_POSITIONS,
  RECOVERY_REFERENCES,
} from '../../content/recoveryPositions';
import { ThemeScope } from '../../context/ThemeContext';

// Keeps both pinned buttons in one row on the narrowest phone.
const MAX_FOOTER_TEXT_SCALE = 1.4;
const LISTEN_TEXT = [
  RECOVERY_GUIDANCE,
  ...RECOVERY_POSITIONS.flatMap(({ title, steps }) => [`${title}.`, ...steps]),
].join(' ');

export function RecoveryPositionsScreen({ navigation }) {
  return (
    <Screen
      title="Recovery positions"
      listenText={LISTEN_TEXT}
      largeTextFooterPosition="pinned"
      footer={
        <ThemeScope maxTextScale={MAX_FOOTER_TEXT_SCALE}>
          <ButtonRow>
            <Button
              label="Breathe"
              icon="weather-windy"
              onPress={() => navigation.navigate('RescueBreathing')}
            />
            <GetHelpButton />
          </ButtonRow>
        </ThemeScope>
      }
    >
      <AppText variant="lead">{RECOVERY_GUIDANCE}</AppText>
      {RECOVERY_POSITIONS.map(({ id, title, steps }) => (
        <Card key={id}>
          <RecoveryPicture positionId={id} />
          <AppText variant="subheading" isHeading>
            {title}
          </AppText>
          <BulletList items={steps} />
        </Card>
      ))}
      <ContentReferences
        reviewedOn={RECOVERY_REFERENCES.reviewedOn}
        sourceIds={RECOVERY_REFERENCES.sourceIds}
      />
    </Screen>
  );
}
