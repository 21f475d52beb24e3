import { ContentReferences } from '../../components/breathing/ContentReferences';
import { TechniqueOptions } from '../../components/breathing/TechniqueOptions';
import { AppText } from '../../components/common/AppText';
import { BulletList } from '../../components/common/BulletList';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { PosturePicture } from '../../components/illustrations/figures/PosturePicture';
import { getTechnique } from '../../content/techniques';
import { useAppTheme } from '../../context/ThemeContext';
import { createSessionPlan } from '../../domain/breathingSession';
import { useTechniqueSettings } from '../../hooks/useTechniqueSettings';
import { formatPlanDuration } from '../../utils/formatBreathing';

/** Posture, steps, when to stop and options. Start replaces this screen with the player. */
export function TechniqueIntroScreen({ navigation, route }) {
  const { colors } = useAppTheme();
  const technique = getTechnique(route.params?.techniqueId);
  const { id, title, summary, posture, steps, whenToStop } = technique;
  const { settings, saveSettings } = useTechniqueSettings(technique);
  const durationText = formatPlanDuration(
    createSessionPlan(technique, settings),
  );
  return (
    <Screen
      title={title}
      listenText={[
        `${title}.`,
        summary,
        posture,
        ...steps,
        'When to stop.',
        ...whenToStop,
      ].join(' ')}
      largeTextFooterPosition="pinned"
      footer={
        <Button
          label={`Start, ${durationText}`}
          icon="play"
          onPress={() =>
            navigation.replace('BreathingPlayer', { techniqueId: id })
          }
        />
      }
    >
      <PosturePicture technique={technique} />
      <AppText variant="lead">{summary}</AppText>
      <Card>
        <AppText variant="subheading" isHeading>
          How to do it
        </AppText>
        <BulletList isNumbered items={[posture, ...steps]} />
      </Card>
      <Card tone="amber">
        <AppText variant="subheading" color={colors.warning} isHeading>
          When to stop
        </AppText>
        <BulletList items={whenToStop} bulletColor={colors.warning} />
      </Card>
      <TechniqueOptions
        technique={technique}
        settings={settings}
        onChange={saveSettings}
      />
      <ContentReferences
        reviewedOn={technique.reviewedOn}
        sourceIds={technique.sourceIds}
      />
    </Screen>
  );
}
