import { act, fireEvent, screen } from 'expo-router/testing-library';

import * as dialFaceModule from '@/components/qibla/DialFace';

import type { ScenarioInput } from '../../dev/scenario/scenario';
import { addActivePlace } from '../../tests/add-active-place';
import { renderApp } from '../../tests/render-app';

/** In Riyadh the Qibla is at 244.0°, and the declination is 3° east. */
const ALIGNED_MAGNETIC_HEADING_DEG = 241;

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderQibla(scenario: ScenarioInput = {}) {
  const services = await renderApp('/qibla', scenario);
  await advanceTime(200);

  async function turnPhone(magneticHeadingDeg: number) {
    services.sensors.setMagneticHeading(magneticHeadingDeg);
    await advanceTime(1500);
  }

  return { ...services, turnPhone };
}

describe('heading', () => {
  it('says which way to turn from the true heading', async () => {
    await renderQibla({ magneticHeadingDeg: 209 });

    expect(screen.getByText('Turn right 32°')).toBeOnTheScreen();
    expect(screen.getByText('You are facing 212°')).toBeOnTheScreen();
    expect(screen.getByText('True north')).toBeOnTheScreen();
  });

  it('follows the phone across north', async () => {
    const { turnPhone } = await renderQibla({ magneticHeadingDeg: 350 });

    await turnPhone(7);

    expect(screen.getByText('You are facing 10°')).toBeOnTheScreen();
    expect(screen.getByText('Turn left 126°')).toBeOnTheScreen();
  });

  it('does not render the dial again while the phone turns', async () => {
    const renderSpy = jest.spyOn(dialFaceModule, 'DialFace');
    const { turnPhone } = await renderQibla();
    expect(renderSpy).toHaveBeenCalled();
    renderSpy.mockClear();

    await turnPhone(100);

    expect(renderSpy).not.toHaveBeenCalled();
  });

  it('stops the sensors when another tab opens', async () => {
    const { sensors } = await renderQibla();
    expect(sensors.getSubscriberCount()).toBe(1);

    fireEvent.press(screen.getByRole('tab', { name: 'Today' }));
    await advanceTime(0);

    expect(sensors.getSubscriberCount()).toBe(0);
  });

  it('says "approximate" once the magnetic model has expired', async () => {
    await renderQibla({ now: '2031-01-18T12:00+03:00', magneticHeadingDeg: 209 });

    expect(screen.getByText('Approximate')).toBeOnTheScreen();
    expect(screen.getByText('You are facing 209°')).toBeOnTheScreen();
  });
});

describe('alignment', () => {
  it('gives one haptic while the heading stays within the release threshold', async () => {
    const { haptics, turnPhone } = await renderQibla();

    await turnPhone(ALIGNED_MAGNETIC_HEADING_DEG);
    await turnPhone(ALIGNED_MAGNETIC_HEADING_DEG + 4);
    await turnPhone(ALIGNED_MAGNETIC_HEADING_DEG);

    expect(screen.getByText('Facing the Qibla')).toBeOnTheScreen();
    expect(haptics.getSignalCount()).toBe(1);
  });

  it('releases beyond 5°', async () => {
    const { turnPhone } = await renderQibla({ magneticHeadingDeg: ALIGNED_MAGNETIC_HEADING_DEG });

    await turnPhone(ALIGNED_MAGNETIC_HEADING_DEG + 6);

    expect(screen.getByText('Turn left 6°')).toBeOnTheScreen();
  });

  it('does not confirm the direction while accuracy is low', async () => {
    const { haptics } = await renderQibla({
      compass: 'interference',
      magneticHeadingDeg: ALIGNED_MAGNETIC_HEADING_DEG,
    });

    expect(screen.getByText('Near the Qibla')).toBeOnTheScreen();
    expect(haptics.getSignalCount()).toBe(0);
  });
});

describe('calibration', () => {
  it('prompts in a field of 200 µT', async () => {
    await renderQibla({ compass: 'interference' });

    expect(screen.getByText('The compass needs calibrating')).toBeOnTheScreen();
    expect(screen.getByText('Low accuracy')).toBeOnTheScreen();
  });

  it('does not prompt in a field of 45 µT in Amman', async () => {
    await renderQibla({ places: ['amman'] });

    expect(screen.queryByText('The compass needs calibrating')).toBeNull();
  });

  it('clears the prompt after the field returns to normal', async () => {
    const { sensors } = await renderQibla({ compass: 'interference' });

    sensors.setCompass('normal');
    await advanceTime(2000);

    expect(screen.queryByText('The compass needs calibrating')).toBeNull();
  });
});

describe('without a magnetometer', () => {
  it('gives no turn hint while it waits for a sample', async () => {
    await renderQibla({ compass: 'missing' });

    expect(screen.getByText('Finding north…')).toBeOnTheScreen();
  });

  it('falls back to the static bearing after two seconds, with location denied', async () => {
    await renderQibla({
      compass: 'missing',
      location: 'denied',
      places: ['london'],
      placeSource: 'manual',
    });

    await advanceTime(2000);

    expect(screen.getByText('Rotate phone until north is up')).toBeOnTheScreen();
    expect(screen.getByText('119.0°')).toBeOnTheScreen();
  });

  it('recovers when samples arrive late', async () => {
    const { sensors } = await renderQibla({ compass: 'missing' });
    await advanceTime(2000);

    sensors.setCompass('normal');
    await advanceTime(200);

    expect(screen.getByText('Turn right 32°')).toBeOnTheScreen();
  });
});

describe('check by the Sun', () => {
  it('locates the Qibla from the Sun by day', async () => {
    await renderQibla({ now: '2027-01-18T12:20+03:00' });

    expect(
      screen.getByText(/59° to the right of the Sun\.\s+.* today at 16:53\./),
    ).toBeOnTheScreen();
  });

  it('gives tomorrow’s alignment at night', async () => {
    await renderQibla({ now: '2027-01-18T19:30+03:00' });

    expect(screen.getByText(/below the horizon\.\s+.* tomorrow at 16:5\d\./)).toBeOnTheScreen();
  });

  it('gives no direction while the Sun is near the zenith', async () => {
    await renderQibla({ now: '2027-06-21T11:55+03:00' });

    expect(screen.getByText(/^The Sun is too high to show a direction\./)).toBeOnTheScreen();
  });

  it('says to return by day when nothing lines up tomorrow', async () => {
    await renderQibla({ places: ['london'], now: '2027-01-18T21:00Z' });

    expect(screen.getByText(/Come back after sunrise/)).toBeOnTheScreen();
  });

  it('uses shadows where the Sun never reaches the Qibla’s azimuth', async () => {
    await renderQibla({ now: '2027-01-18T09:00+03:00' });

    // From Nairobi the Qibla is at 7°, and January's Sun stays in the south.
    await addActivePlace({ lat: -1.29, lon: 36.82, timeZone: 'Africa/Nairobi' });

    expect(screen.getByText(/Shadows point to the Qibla today at 12:5\d\./)).toBeOnTheScreen();
  });
});

describe('the warning that the exact position matters', () => {
  it.each([
    ['the listed city of Makkah', true, 'search', 21.4266, 39.8256],
    ['the listed city of Jeddah', true, 'search', 21.49, 39.186],
    ['the listed city of Madinah', false, 'search', 24.469, 39.614],
    ['a GPS fix in Makkah', true, 'gps', 21.41, 39.87],
    ['a GPS fix in Jeddah', false, 'gps', 21.49, 39.186],
  ] as const)('shows for %s: %s', async (_description, isWarningExpected, source, lat, lon) => {
    await renderQibla();

    await addActivePlace({ lat, lon, source });

    expect(screen.queryByText('Your exact position matters here') !== null).toBe(isWarningExpected);
  });
});

describe('places without a bearing', () => {
  it.each([
    ['You are at the Kaaba', 21.4225, 39.8262],
    ['Every direction leads to the Kaaba', -21.4225, -140.1738],
    ['No bearing at the pole', 90, 0],
  ])('says "%s" and stops the sensors', async (expectedTitle, lat, lon) => {
    const { sensors } = await renderQibla();

    await addActivePlace({ lat, lon });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(sensors.getSubscriberCount()).toBe(0);
  });

  it('asks for a place when there is none', async () => {
    await renderQibla({ places: [] });

    expect(screen.getByRole('heading', { name: 'Add a place' })).toBeOnTheScreen();
  });
});
