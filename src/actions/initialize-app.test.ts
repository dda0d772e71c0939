import AsyncStorage from '@react-native-async-storage/async-storage';

import { i18n } from '@/i18n/i18n';
import { usePlacesStore } from '@/stores/places.store';
import { usePreferencesStore } from '@/stores/preferences.store';

import { startApp } from '../../tests/start-app';
import { discardUnreadableData, initializeApp } from './initialize-app';

describe('initializeApp', () => {
  it('starts a new install in the system language', async () => {
    await startApp({ places: undefined, language: 'tr' });

    expect(i18n.t('prayers.fajr')).toBe('İmsak');
  });

  it('reports storage that cannot be read', async () => {
    const services = await startApp({ storage: 'unreadable' });

    expect(await initializeApp(services)).toBe('unreadable');
  });
});

describe('discardUnreadableData', () => {
  let result;

  beforeEach(async () => {
    const services = await startApp();
    await AsyncStorage.setItem('samt.prayerSettings', '{');
    result = await discardUnreadableData(services);
  });

  it('lets the app start', () => {
    expect(result).toBe('ready');
  });

  it('keeps the readable data', () => {
    expect(usePlacesStore.getState().places).toMatchObject([{ name: 'Riyadh' }]);
  });

  it('returns to Onboarding', () => {
    expect(usePreferencesStore.getState().onboarded).toBe(false);
  });
});
