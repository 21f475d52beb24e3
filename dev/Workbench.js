import { useRef, useState } from 'react';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/domain/dates';
import { SCENARIO_NAMES } from './sampleData';

// The first value is the default. A control with `applyValue` takes effect without a reload.
const CONTROLS = [
  {
    name: 'scenario',
    label: 'Scenario',
    values: ['fresh install', ...SCENARIO_NAMES],
  },
  {
    name: 'fontScale',
    label: 'Text size',
    values: ['1', '1.35', '2', '3.571'],
    applyValue: (preview, value) => preview.setFontScale(Number(value)),
  },
  { name: 'clock', label: 'Clock', values: ['12', '24'] },
  {
    name: 'network',
    label: 'Network',
    values: ['online', 'offline'],
    applyValue: ({ services }, value) =>
      services.network.setIsOnline(value === 'online'),
  },
  {
    name: 'notifications',
    label: 'Notifications',
    values: [
      'granted',
      'undetermined',
      'denied',
      'channelBlocked',
      'exactAlarmsDenied',
    ],
  },
  {
    name: 'camera',
    label: 'Camera',
    values: ['granted', 'undetermined', 'denied', 'noCamera'],
  },
  {
    name: 'location',
    label: 'Location',
    values: ['granted', 'denied', 'unavailable'],
  },
  {
    name: 'providers',
    label: 'Lookups',
    values: ['normal', 'empty', 'timeout', 'error', 'malformed'],
  },
  {
    name: 'storage',
    label: 'Storage',
    values: ['working', 'full', 'unreadable'],
  },
];
const CLOCK_STEPS = {
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
};

/** The wide-window preview: the app in a phone-sized frame beside its controls. */
export function Workbench({ initialQuery }) {
  const frameRef = useRef(null);
  const [frameSearch, setFrameSearch] = useState(location.search);
  const getPreview = () => frameRef.current.contentWindow.preview;

  function handleChange({ name, values = [''], applyValue }, value) {
    const url = new URL(location.href);
    if (value === values[0]) {
      url.searchParams.delete(name);
    } else {
      url.searchParams.set(name, value);
    }
    history.replaceState(null, '', url);
    if (applyValue) {
      applyValue(getPreview(), value);
    } else {
      setFrameSearch(url.search);
    }
  }

  function advanceClock(durationMs) {
    const { clock } = getPreview().services;
    clock.setNow(clock.getNow() + durationMs);
  }

  function advanceToNextReminder() {
    const { clock, scheduler } = getPreview().services;
    clock.setNow(scheduler.getPendingReminders()[0]?.firesAt ?? clock.getNow());
  }

  return (
    <div className="workbench">
      <iframe
        ref={frameRef}
        title="Meadowlark"
        src={`/preview${frameSearch}`}
      />
      <form onSubmit={event => event.preventDefault()}>
        <h1>Meadowlark preview</h1>
        <p>The phone app, with stand-ins for the phone's services.</p>
        {CONTROLS.map(control => (
          <label key={control.name}>
            {control.label}
            <select
              defaultValue={initialQuery[control.name]}
              onChange={event => handleChange(control, event.target.value)}
            >
              {control.values.map(value => (
                <option key={value}>{value}</option>
              ))}
            </select>
          </label>
        ))}
        <label>
          Clock starts at
          <input
            type="datetime-local"
            defaultValue={initialQuery.now}
            onChange={event =>
              handleChange({ name: 'now' }, event.target.value)
            }
          />
        </label>
        <div className="button-row">
          {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
            <button key={label} onClick={() => advanceClock(durationMs)}>
              {label}
            </button>
          ))}
          <button onClick={advanceToNextReminder}>Next reminder</button>
        </div>
      </form>
    </div>
  );
}
