import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { deviceDirection } from './direction.service';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

// As on a phone that launched left to right, I18nManager.isRTL stays false throughout.
beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

describe('applyDirection', () => {
  it.each(['allowRTL', 'forceRTL'])('turns %s off for a left-to-right language', async (method) => {
    const setter = jest.spyOn(I18nManager, method);

    await deviceDirection.applyDirection('ltr');

    expect(setter).toHaveBeenCalledWith(false);
  });

  it('does not reload when the direction already holds', async () => {
    await deviceDirection.applyDirection('ltr');

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  it('reloads once, even when the phone ignores the new direction', async () => {
    await deviceDirection.applyDirection('rtl');
    await deviceDirection.applyDirection('rtl');

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it('reloads again after the user switched back and forth', async () => {
    await deviceDirection.applyDirection('rtl');
    await deviceDirection.applyDirection('ltr');
    await deviceDirection.applyDirection('rtl');

    expect(reloadAppAsync).toHaveBeenCalledTimes(2);
  });

  it('does not reload when it cannot record the attempt', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    await deviceDirection.applyDirection('rtl');

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});
