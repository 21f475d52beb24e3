import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import {
  selectHasRebuildFailed,
  startReminderRebuild,
  useGetReminderPermissionQuery,
  useRequestReminderPermissionMutation,
} from '../../store/reminderApi';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

const PROBLEM_TEXTS = {
  undetermined: {
    title: 'Reminders need your OK',
    message: 'Allow notifications so that Meadowlark can remind you.',
    buttonLabel: 'Allow notifications',
  },
  denied: {
    title: 'Notifications are off',
    message:
      'Your phone will not show reminders until you allow notifications for Meadowlark.',
    buttonLabel: 'Open phone settings',
  },
  channelBlocked: {
    title: 'Reminders are blocked',
    message:
      'Reminders are switched off in the notification settings for Meadowlark.',
    buttonLabel: 'Open phone settings',
  },
  exactAlarmsDenied: {
    title: 'Reminders may come late',
    message:
      'Allow "Alarms & reminders" for Meadowlark so that they come on time.',
    buttonLabel: 'Open phone settings',
  },
  rebuildFailed: {
    title: 'Reminders were not set',
    message: 'Your phone did not accept them, so some may not come.',
    buttonLabel: 'Try again',
  },
};

/** Names what keeps reminders from arriving, and leads to the fix. It is empty when nothing does. */
export function ReminderProblemNotice() {
  const { scheduler } = useServices();
  const dispatch = useDispatch();
  const { data: permissionStatus } = useGetReminderPermissionQuery();
  const [requestPermission] = useRequestReminderPermissionMutation();
  const hasRebuildFailed = useSelector(selectHasRebuildFailed);
  const problem =
    permissionStatus === 'granted' && hasRebuildFailed
      ? 'rebuildFailed'
      : permissionStatus;
  if (!(problem in PROBLEM_TEXTS)) {
    return null;
  }

  function handlePress() {
    if (problem === 'rebuildFailed') {
      dispatch(startReminderRebuild());
    } else if (problem === 'undetermined') {
      requestPermission();
    } else {
      scheduler.openPermissionSettings(problem);
    }
  }

  const { title, message, buttonLabel } = PROBLEM_TEXTS[problem];
  return (
    <Notice tone="amber" icon="bell-off" title={title} message={message}>
      <Button label={buttonLabel} variant="surface" onPress={handlePress} />
    </Notice>
  );
}
