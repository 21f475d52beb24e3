import { useNavigation } from '@react-navigation/native';
import { ThemeScope } from '../../context/ThemeContext';
import { Button } from '../common/Button';

/** The link to Get Help, in the light scheme so that it stands out on the dark player. */
export function PlayerHelpButton({ label = 'Get help' }) {
  const navigation = useNavigation();
  return (
    <ThemeScope colorScheme="light">
      <Button
        label={label}
        icon="lifebuoy"
        variant="dangerTonal"
        onPress={() => navigation.navigate('GetHelp')}
      />
    </ThemeScope>
  );
}
