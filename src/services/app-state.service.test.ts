import { AppState } from 'react-native';

import { deviceAppState } from './app-state.service';

describe('subscribeToForeground', () => {
  it('reports only the return to the foreground', () => {
    const listener = jest.fn();
    deviceAppState.subscribeToForeground(listener);
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'background', 'active'].forEach(emitChange);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
