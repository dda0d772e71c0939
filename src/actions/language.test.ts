import AsyncStorage from '@react-native-async-storage/async-storage';

import { i18n } from '@/i18n/i18n';

import { startApp } from '../../tests/start-app';
import { changeLanguage } from './language';

describe('changeLanguage', () => {
  it('translates the interface', async () => {
    await changeLanguage(await startApp(), 'fa');

    expect(i18n.t('prayers.fajr')).toBe('اذان صبح');
  });

  it('does not reload when the direction stays the same', async () => {
    const reloadApp = jest.fn();

    await changeLanguage(await startApp({}, reloadApp), 'fr');

    expect(reloadApp).not.toHaveBeenCalled();
  });

  it('saves the language before it reloads for a new direction', async () => {
    const reloadApp = jest.fn(() => AsyncStorage.getItem('samt.preferences'));

    await changeLanguage(await startApp({}, reloadApp), 'he');

    expect(await reloadApp.mock.results[0].value).toContain('"language":"he"');
  });

  it('does not reload while a change is unsaved', async () => {
    const reloadApp = jest.fn();

    await changeLanguage(await startApp({ storage: 'unwritable' }, reloadApp), 'ar');

    expect(reloadApp).not.toHaveBeenCalled();
  });
});
