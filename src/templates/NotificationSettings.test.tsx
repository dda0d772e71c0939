import { act, screen } from 'expo-router/testing-library';

import { changeLanguage } from '@/actions/language';
import { usePlacesStore } from '@/stores/places.store';

import { pressControl } from '../../tests/form-events';
import { renderApp } from '../../tests/render-app';

const renderScreen = (scenario = {}) => renderApp('/settings/notifications', scenario);
const getSwitch = (name) => screen.getByRole('switch', { name: new RegExp(name) });

function runAction(action) {
  return act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

const pressSwitch = (name) => pressControl(new RegExp(name), 'switch');

describe('permission', () => {
  it('is not requested before the first toggle', async () => {
    const { notifications } = await renderScreen({ notificationPermission: 'willGrant' });

    expect(await notifications.getPermission()).toBe('undetermined');
    expect(screen.queryByText('Notifications are blocked')).toBeNull();
  });

  it('is requested at the first toggle, after the Android channel exists', async () => {
    const { notifications } = await renderScreen({
      notificationPermission: 'willGrant',
      operatingSystem: 'android',
    });

    await pressSwitch('Dhuhr');

    expect(getSwitch('Dhuhr')).toBeChecked();
    expect(notifications.getPendingRequests()).toHaveLength(8);
  });

  it('disables the toggles with an explanation when it is refused', async () => {
    await renderScreen({ notificationPermission: 'willDeny' });

    await pressSwitch('Dhuhr');

    expect(screen.getAllByRole('switch', { disabled: true, checked: false })).toHaveLength(6);
    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
  });

  it('keeps the toggles usable after a refusal when the system can ask again', async () => {
    const { notifications } = await renderScreen({ notificationPermission: 'willGrant' });
    jest.spyOn(notifications, 'requestPermission').mockResolvedValueOnce('undetermined');

    await pressSwitch('Dhuhr');
    expect(getSwitch('Dhuhr')).not.toBeChecked();
    await pressSwitch('Dhuhr');

    expect(getSwitch('Dhuhr')).toBeChecked();
  });

  it('links to the system settings when it is denied', async () => {
    const { systemSettings } = await renderScreen({ notificationPermission: 'denied' });

    await pressControl('Open phone settings');

    expect(systemSettings.getOpenedPages()).toEqual(['app']);
  });

  it('offers to turn the prayers off after it was revoked', async () => {
    await renderScreen({ notificationPermission: 'denied', notify: ['fajr'] });

    await pressControl('Keep them off');

    expect(getSwitch('Fajr')).not.toBeChecked();
  });

  it('turns on the refused prayer on return with the permission', async () => {
    const { appState, notifications } = await renderScreen({ notificationPermission: 'willDeny' });
    await pressSwitch('Dhuhr');

    notifications.setPermission('granted');
    await runAction(appState.emitForeground);

    expect(getSwitch('Dhuhr')).toBeEnabled();
    expect(getSwitch('Dhuhr')).toBeChecked();
    expect(notifications.getPendingRequests()).toHaveLength(8);
  });
});

describe('exact alarms', () => {
  it("leads to Android's page when the first prayer is turned on, and only then", async () => {
    const { systemSettings } = await renderScreen({ operatingSystem: 'android' });
    expect(screen.queryByText('One more step to be on time')).toBeNull();

    await pressSwitch('Dhuhr');
    await pressControl('Open Alarms & reminders');
    await pressSwitch('Isha');

    expect(systemSettings.getOpenedPages()).toEqual(['exactAlarm']);
    expect(screen.queryByText('One more step to be on time')).toBeNull();
  });

  it("always links to Android's page", async () => {
    const { systemSettings } = await renderScreen({ operatingSystem: 'android' });

    await pressControl(/Alarms & reminders/);

    expect(systemSettings.getOpenedPages()).toEqual(['exactAlarm']);
  });

  it('are not mentioned on iOS', async () => {
    await renderScreen({ operatingSystem: 'ios', notify: ['fajr'] });

    expect(screen.queryByText(/Alarms & reminders/)).toBeNull();
  });
});

describe('rescheduling', () => {
  it('runs on launch', async () => {
    const { notifications } = await renderScreen({ notify: ['fajr'] });

    expect(notifications.getPendingRequests()).toHaveLength(8);
  });

  it('runs on return to the foreground after 40 days, and the current times show', async () => {
    const { appState, clock, notifications } = await renderScreen({
      notify: ['fajr'],
      now: '2027-01-11T03:00+03:00',
    });

    clock.setNow('2027-02-20T03:00+03:00');
    await runAction(appState.emitForeground);

    expect(notifications.getPendingRequests()[0].instantMs).toBe(
      Date.parse('2027-02-20T05:05+03:00'),
    );
    expect(getSwitch('Fajr')).toHaveTextContent(/05:05/);
  });

  it('runs on a change of place', async () => {
    const { notifications } = await renderScreen({
      notify: ['fajr'],
      places: ['riyadh', 'casablanca'],
    });
    const { places, activatePlace } = usePlacesStore.getState();

    await runAction(() => activatePlace(places[1].id));

    expect(notifications.getPendingRequests()[0].body).toContain('Casablanca');
  });

  it('runs on a change of language', async () => {
    const services = await renderScreen({ notify: ['fajr'] });

    await runAction(() => changeLanguage(services, 'tr'));

    expect(services.notifications.getPendingRequests()[0].title).toContain('İmsak');
  });

  it('shows a failure until a retry succeeds', async () => {
    const { notifications } = await renderScreen();
    notifications.setSchedulingFailure(true);
    await pressSwitch('Fajr');
    expect(screen.getByText('Some notifications are not set')).toBeOnTheScreen();

    notifications.setSchedulingFailure(false);
    await pressControl('Try again');

    expect(screen.queryByText('Some notifications are not set')).toBeNull();
    expect(notifications.getPendingRequests()).toHaveLength(8);
  });
});

it('says that notifications need a place', async () => {
  await renderScreen({ places: [] });

  expect(screen.getByText('Notifications start once you add a place')).toBeOnTheScreen();
});

describe('on Today', () => {
  it('shows no notice to a user who has denied notifications and asked for none', async () => {
    await renderApp('/', { notificationPermission: 'denied' });

    expect(getSwitch('Fajr')).toBeEnabled();
    expect(screen.queryByText('Notifications are blocked')).toBeNull();
  });

  it('explains the denied permission when a bell is tapped', async () => {
    await renderApp('/', { notificationPermission: 'denied' });

    await pressSwitch('Fajr');

    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
    expect(getSwitch('Fajr')).toBeDisabled();
  });

  it('lets a user who revoked the permission turn the prayers off', async () => {
    await renderApp('/', { notificationPermission: 'denied', notify: ['fajr'] });

    await pressControl('Keep them off');

    expect(screen.queryByText('Notifications are blocked')).toBeNull();
    expect(getSwitch('Fajr')).not.toBeChecked();
  });
});
