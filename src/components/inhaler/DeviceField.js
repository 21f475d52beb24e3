import {
  INHALER_TYPES,
  MULTI_DOSE_DEVICES,
  MULTI_DOSE_TYPE,
} from '../../content/inhalers';
import { ChoiceGroup } from '../forms/ChoiceGroup';
import { InhalerPortrait } from '../illustrations/inhalers/InhalerPortrait';

// Its steps defer to the leaflet, so it suits any powder inhaler until the user names one.
const DEFAULT_MULTI_DOSE_ID = 'otherMultiDose';

function createOption({ id, title }) {
  return {
    value: id,
    label: title,
    leading: <InhalerPortrait deviceId={id} size={52} />,
  };
}

/** Chooses an inhaler by picture. `value` is a device id or null. */
export function DeviceField({ label, value, onChange, error }) {
  const isMultiDose = MULTI_DOSE_DEVICES.some(device => device.id === value);
  const typeId = isMultiDose ? MULTI_DOSE_TYPE.id : value;

  function handleTypeChange(nextTypeId) {
    if (nextTypeId !== typeId) {
      onChange(
        nextTypeId === MULTI_DOSE_TYPE.id ? DEFAULT_MULTI_DOSE_ID : nextTypeId,
      );
    }
  }

  return (
    <>
      <ChoiceGroup
        label={label}
        options={INHALER_TYPES.map(createOption)}
        value={typeId}
        onChange={handleTypeChange}
        error={error}
      />
      {isMultiDose && (
        <ChoiceGroup
          label="Which powder inhaler?"
          options={MULTI_DOSE_DEVICES.map(createOption)}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
}
