import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 500;
const MAX_VISIBLE_COUNT = 2;

/** Shows the fake Scheduler's due reminders, as the phone's notification tray would. */
export function ReminderTray({ scheduler }) {
  const [reminders, setReminders] = useState([]);

  useEffect(() => {
    let previousJson = '[]';
    const intervalId = setInterval(() => {
      scheduler.fireDueReminders();
      const displayedReminders = scheduler
        .getDisplayedReminders()
        .slice(-MAX_VISIBLE_COUNT);
      const json = JSON.stringify(displayedReminders);
      if (json !== previousJson) {
        previousJson = json;
        setReminders(displayedReminders);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [scheduler]);

  function renderButton(reminderId, label, eventType) {
    function handleClick() {
      setReminders(reminders.filter(({ id }) => id !== reminderId));
      return eventType
        ? scheduler.pressReminder(reminderId, eventType)
        : scheduler.dismissReminder(reminderId);
    }
    return <button onClick={handleClick}>{label}</button>;
  }

  return (
    <div className="reminder-tray">
      {reminders.map(({ id, title, body, hasDoseActions }) => (
        <section key={id} aria-label={`Notification: ${title}`}>
          <strong>{title}</strong>
          <p>{body}</p>
          <div className="button-row">
            {hasDoseActions && renderButton(id, 'Taken', 'taken')}
            {hasDoseActions && renderButton(id, 'Snooze', 'snooze')}
            {renderButton(id, 'Open', 'press')}
            {renderButton(id, 'Dismiss')}
          </div>
        </section>
      ))}
    </div>
  );
}
