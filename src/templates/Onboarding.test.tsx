import { act, screen } from '@testing-library/react-native';

import { usePlacesStore } from '@/stores/places.store';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';
import { usePreferencesStore } from '@/stores/preferences.store';

import { fillField, pressControl } from '../../tests/form-events';
import { renderApp } from '../../tests/render-app';
import { suspendCall } from '../../tests/suspend-call';

const NEW_INSTALL = { places: undefined };

async function chooseCity(name: string) {
  await fillField('City name', name);
  await pressControl(new RegExp(`^${name}`));
}

async function renderMethodStep(cityName: string) {
  await renderApp('/onboarding/city', NEW_INSTALL);
  await chooseCity(cityName);
}

describe('the language step', () => {
  it("starts in the phone's language", async () => {
    await renderApp('/', { ...NEW_INSTALL, language: 'tr' });

    expect(screen.getByRole('radio', { name: 'Türkçe' })).toBeChecked();
  });

  it('shows a language as soon as it is selected', async () => {
    await renderApp('/', NEW_INSTALL);

    await pressControl(/Français/, 'radio');

    expect(screen.getByRole('button', { name: 'Continuer' })).toBeOnTheScreen();
  });
});

describe('the place step', () => {
  it.each([
    ['denied', 'Location permission is off'],
    ['disabled', 'Location services are off'],
    ['timeout', 'Your location was not found'],
  ] as const)(
    'explains the location failure "%s" above the form',
    async (location, expectedText) => {
      await renderApp('/onboarding/place', { ...NEW_INSTALL, location });

      await pressControl('Use device location');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
    },
  );

  it("lists the cities of the phone's time zone before anything is typed", async () => {
    await renderApp('/onboarding/city', { ...NEW_INSTALL, deviceTimeZone: 'Africa/Tunis' });

    expect(screen.getByRole('button', { name: /^Sfax/ })).toBeOnTheScreen();
  });

  it('ignores a fix that arrives after a city was chosen', async () => {
    const services = await renderApp('/onboarding/place', NEW_INSTALL);
    const suspension = suspendCall(services.location, 'getCurrentFix');
    await pressControl('Use device location');
    const resumeCall = await suspension;
    await pressControl('Choose a city');
    await chooseCity('Casablanca');

    await act(async () => resumeCall());

    expect(screen.getByText('Today in Casablanca')).toBeOnTheScreen();
  });

  it('returns to the language step after a resume', async () => {
    await renderApp('/onboarding/place', NEW_INSTALL);

    await pressControl('Back');

    expect(screen.getByText('Choose your language')).toBeOnTheScreen();
  });

  it('saves only the last choice when the user goes back', async () => {
    await renderMethodStep('Casablanca');
    await pressControl('Back');
    await chooseCity('Istanbul');

    await pressControl('Start using Samt');

    expect(usePlacesStore.getState().places).toMatchObject([{ name: 'Istanbul', isActive: true }]);
  });
});

describe('the method step', () => {
  it("selects the country's method", async () => {
    await renderMethodStep('Casablanca');

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      /^MoroccoFajr 19°, Isha 17°/,
    );
  });

  it("advises a comparison where the suggestion's evidence is weak", async () => {
    await renderMethodStep('Damascus');

    expect(screen.getByText('Compare with your local mosque.')).toBeOnTheScreen();
  });

  it('labels the Turkish method approximate in Berlin', async () => {
    await renderMethodStep('Berlin');

    await pressControl(/Diyanet/, 'radio');

    expect(screen.getByText('Approximate outside its own country.')).toBeOnTheScreen();
  });

  it('saves the Hanafi Asr for Pakistan', async () => {
    await renderMethodStep('Lahore');

    await pressControl('Start using Samt');

    expect(usePrayerSettingsStore.getState().settings).toMatchObject({
      method: 'Karachi',
      asrSchool: 'hanafi',
    });
  });
});

describe('a repeated Onboarding', () => {
  it('keeps the saved places and the chosen method', async () => {
    await renderApp('/places', { places: ['cairo', 'riyadh'], method: 'MWL' });
    await act(async () => usePreferencesStore.getState().restartOnboarding());

    await pressControl('Continue with Cairo');
    await pressControl('Start using Samt');

    expect(usePlacesStore.getState().places).toHaveLength(2);
    expect(usePrayerSettingsStore.getState().settings.method).toBe('MWL');
  });
});
