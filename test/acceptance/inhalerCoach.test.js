import { screen } from '@testing-library/react-native';
import { INHALER_DEVICES, INHALER_TYPES } from '../../src/content/inhalers';
import { changeMedication } from '../../src/services/medications';
import { createTestServices } from '../createTestServices';
import { addTestMedication, RESCUE_INHALER } from '../factories/medications';
import { pressButton, pressControl, renderApp } from '../renderApp';

function renderCoach(deviceId) {
  return renderApp({ route: 'InhalerCoach', params: { deviceId } });
}

describe('device chooser', () => {
  it('offers five device types without params', async () => {
    await renderApp({ route: 'InhalerCoach' });
    expect(
      INHALER_TYPES.filter(({ title }) => screen.queryByText(title)),
    ).toHaveLength(5);
  });

  it('appears for an unknown deviceId', async () => {
    await renderCoach('unknown');
    expect(screen.getByText('Which kind do you use?')).toBeOnTheScreen();
  });

  it.each(['InhalerSteps', 'InhalerTopic', 'InhalerSources'])(
    'appears on %s without params',
    async route => {
      await renderApp({ route });
      expect(screen.getByText('Which kind do you use?')).toBeOnTheScreen();
    },
  );

  it('opens a multi-dose device through a second question', async () => {
    await renderApp({ route: 'InhalerCoach' });
    await pressButton(/^Dry-powder multi-dose/);
    await pressButton(/^Ellipta/);
    await pressButton('Start');
    expect(screen.getByText('Slide the cover down')).toBeOnTheScreen();
  });

  it('opens the coach for the device of a medication', async () => {
    const services = await createTestServices();
    await addTestMedication(services, {
      ...RESCUE_INHALER,
      name: 'Combivent',
      device: 'softMist',
    });
    await renderApp({ route: 'InhalerCoach', services });
    await pressButton(/^Combivent/);
    expect(
      screen.getByRole('heading', { name: 'Soft mist inhaler' }),
    ).toBeOnTheScreen();
  });

  it('omits a medication without a device', async () => {
    const services = await createTestServices();
    await addTestMedication(services, { type: 'tablet' });
    await renderApp({ route: 'InhalerCoach', services });
    expect(screen.queryByText('Your inhalers')).toBeNull();
  });

  it('omits an archived inhaler', async () => {
    const services = await createTestServices();
    const medicationId = await addTestMedication(services, RESCUE_INHALER);
    await changeMedication(services, medicationId, { archived: true });
    await renderApp({ route: 'InhalerCoach', services });
    expect(screen.queryByText(RESCUE_INHALER.name)).toBeNull();
  });
});

describe('device overview', () => {
  it('states that the content is unreviewed', async () => {
    await renderCoach('diskus');
    expect(
      screen.getByText('Not yet reviewed by a respiratory therapist'),
    ).toBeOnTheScreen();
  });

  it.each(INHALER_DEVICES)('opens every topic of $id', async device => {
    await renderCoach(device.id);
    for (const { title, items } of Object.values(device.topics)) {
      await pressButton(title);
      expect(screen.getByText(items[0])).toBeOnTheScreen();
      await pressButton('Back');
    }
  });

  it('opens a primary source in the browser', async () => {
    const { links } = await renderCoach('ellipta');
    await pressButton('Sources');
    await pressControl('link', /^National Jewish Health/);
    expect(links.openedUrls).toEqual([
      expect.stringContaining('nationaljewish.org'),
    ]);
  });

  it('opens GetHelp from the safety topic', async () => {
    await renderCoach('pressair');
    await pressButton('Steroids and safety');
    await pressButton('Get help');
    expect(screen.getByRole('button', { name: /911/ })).toBeOnTheScreen();
  });
});

describe('DeviceField', () => {
  async function renderDeviceField() {
    await renderApp({ route: 'MedicationForm' });
    await pressControl('radio', 'Inhaler');
  }

  it('asks no second question for a type with one device', async () => {
    await renderDeviceField();
    await pressControl('radio', 'Soft mist inhaler');
    expect(screen.queryByText('Which powder inhaler?')).toBeNull();
  });

  it('defaults the multi-dose type to otherMultiDose', async () => {
    await renderDeviceField();
    await pressControl('radio', 'Dry-powder multi-dose');
    expect(
      screen.getByRole('radio', { name: 'Other powder inhaler' }),
    ).toBeChecked();
  });

  it('keeps the device when its type is pressed again', async () => {
    await renderDeviceField();
    await pressControl('radio', 'Dry-powder multi-dose');
    await pressControl('radio', 'Diskus');
    await pressControl('radio', 'Dry-powder multi-dose');
    expect(screen.getByRole('radio', { name: 'Diskus' })).toBeChecked();
  });
});
