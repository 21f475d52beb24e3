import { useNavigation } from '@react-navigation/native';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Notice } from './Notice';

/**
 * States what was recorded (`title`), reminds the user to contact their clinician, and links to
 * Get Help. `detail` follows the reminder, and `children` are further buttons.
 */
export function ClinicianReminder({
  title,
  detail,
  tone = 'amber',
  isAlert,
  children,
}) {
  const navigation = useNavigation();
  const message = ['Contact your clinician.', detail].filter(Boolean).join(' ');
  return (
    <Notice tone={tone} title={title} message={message} isAlert={isAlert}>
      <ButtonRow>
        <Button
          label="Get help"
          icon="lifebuoy"
          variant="dangerSurface"
          onPress={() => navigation.navigate('GetHelp')}
        />
        {children}
      </ButtonRow>
    </Notice>
  );
}
