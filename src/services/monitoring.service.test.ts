import { createDeviceMonitoring } from './monitoring.service';

const defaultHandler = jest.fn();
const error = new TypeError('failed');
const throwFatalError = () => ErrorUtils.getGlobalHandler()(error, true);

beforeEach(() => {
  jest.useFakeTimers();
  defaultHandler.mockClear();
  ErrorUtils.setGlobalHandler(defaultHandler);
});

describe('the launch duration', () => {
  it('counts from the creation of the service', () => {
    const monitoring = createDeviceMonitoring();
    jest.advanceTimersByTime(420);

    expect(monitoring.takeLaunchDurationMs()).toBe(420);
  });

  it('is given once', () => {
    const monitoring = createDeviceMonitoring();
    monitoring.takeLaunchDurationMs();

    expect(monitoring.takeLaunchDurationMs()).toBeNull();
  });
});

describe('an uncaught error', () => {
  it('reaches the listener before the default handler', () => {
    const listener = jest.fn().mockReturnValue(new Promise(() => {}));
    createDeviceMonitoring().subscribeToUncaughtErrors(listener);

    throwFatalError();

    expect(listener).toHaveBeenCalledWith(error);
    expect(defaultHandler).not.toHaveBeenCalled();
  });

  it.each([
    ['resolves', () => Promise.resolve(), 0],
    ['rejects', () => Promise.reject(new Error('offline')), 0],
    ['never settles', () => new Promise(() => {}), 2000],
  ])('reaches the default handler when the listener %s', async (_, listener, delayMs) => {
    createDeviceMonitoring().subscribeToUncaughtErrors(listener);

    throwFatalError();
    await jest.advanceTimersByTimeAsync(delayMs);

    expect(defaultHandler.mock.calls).toEqual([[error, true]]);
  });

  it('goes straight to the default handler after unsubscribing', () => {
    const unsubscribe = createDeviceMonitoring().subscribeToUncaughtErrors(jest.fn());

    unsubscribe();

    expect(ErrorUtils.getGlobalHandler()).toBe(defaultHandler);
  });
});
