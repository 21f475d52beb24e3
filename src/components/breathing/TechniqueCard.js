import { useNavigation } from '@react-navigation/native';
import { useAppTheme } from '../../context/ThemeContext';
import { createSessionPlan } from '../../domain/breathingSession';
import { useTechniqueSettings } from '../../hooks/useTechniqueSettings';
import { formatPlanDuration } from '../../utils/formatBreathing';
import { ListCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

export function TechniqueCard({ technique }) {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { settings } = useTechniqueSettings(technique);
  const durationText = formatPlanDuration(
    createSessionPlan(technique, settings),
  );
  return (
    <ListCard>
      <ListRow
        icon={technique.icon}
        tone={technique.tone}
        title={technique.title}
        subtitle={`${technique.purpose}, ${durationText}`}
        trailing={<Icon name="play-circle" size={32} color={colors.primary} />}
        onPress={() =>
          navigation.navigate('TechniqueIntro', { techniqueId: technique.id })
        }
      />
    </ListCard>
  );
}
