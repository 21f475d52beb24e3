import { ButtonRow } from './ButtonRow';
import { GetHelpButton } from './GetHelpButton';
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
  const message = ['Contact your clinician.', detail].filter(Boolean).join(' ');
  return (
    <Notice tone={tone} title={title} message={message} isAlert={isAlert}>
      <ButtonRow>
        <GetHelpButton variant="dangerSurface" />
        {children}
      </ButtonRow>
    </Notice>
  );
}
