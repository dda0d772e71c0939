import { act, screen } from 'expo-router/testing-library';

import { usePlacesStore } from '@/stores/places.store';
import { usePreferencesStore } from '@/stores/preferences.store';

import { pressControl } from '../../tests/form-events';
import { renderApp } from '../../tests/render-app';

const RIYADH_NOON = '2027-02-20T12:00+03:00';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function openSetting(name, scenario = {}) {
  await renderApp('/settings', { now: RIYADH_NOON, ...scenario });
  await pressControl(name);
}

describe('prayer times', () => {
  it("shows a method's times as soon as it is chosen", async () => {
    await openSetting(/Method/, { places: ['casablanca'] });

    await pressControl(/Muslim World League/, 'radio');

    expect(screen.getByText('05:46')).toBeOnTheScreen();
  });

  it("shows each Asr school's time", async () => {
    await openSetting(/Asr school/, { method: 'MWL' });

    expect(screen.getByRole('radio', { name: /Shafi‘i/ })).toHaveTextContent(/15:2[45]/);
    expect(screen.getByRole('radio', { name: /Hanafi/ })).toHaveTextContent(/16:1[34]/);
  });

  it('lists the chosen Asr school after going back', async () => {
    await openSetting(/Asr school/);

    await pressControl(/Hanafi/, 'radio');
    await pressControl('Back');

    expect(screen.getByRole('button', { name: /Asr school/ })).toHaveTextContent(/Hanafi/);
  });

  it('selects a high-latitude rule by its resulting times', async () => {
    await openSetting(/High-latitude/, {
      places: ['london'],
      method: 'MWL',
      now: '2027-06-21T12:00+01:00',
    });

    await pressControl(/Fajr 03:40, Isha 22:24/, 'radio');

    expect(screen.getByRole('radio', { name: /Seventh of night/ })).toBeChecked();
  });

  it('says when the method ignores the high-latitude rule', async () => {
    await openSetting(/High-latitude/, { method: 'MoonsightingCommittee' });

    expect(screen.getByText('Your method has its own rule')).toBeOnTheScreen();
  });

  it("shows an offset's resulting time at once", async () => {
    await openSetting(/Minute offsets/);

    await pressControl('Decrease: Fajr');

    expect(screen.getByText('05:04')).toBeOnTheScreen();
  });

  it('resets the offsets', async () => {
    await openSetting(/Minute offsets/);

    await pressControl('Increase: Fajr');
    await pressControl(/Reset all offsets/);

    expect(screen.getByText('05:05')).toBeOnTheScreen();
  });

  it('sets an offset without a place', async () => {
    await openSetting(/Minute offsets/, { places: [] });

    await pressControl('Increase: Isha');

    expect(screen.getByText('+1')).toBeOnTheScreen();
  });

  it('flags notifications that cannot be delivered', async () => {
    await renderApp('/settings', { notify: ['fajr'], notificationPermission: 'denied' });

    expect(screen.getByRole('button', { name: /Notifications/ })).toHaveTextContent(
      /Needs attention/,
    );
  });
});

describe('display', () => {
  it('changes the language at once', async () => {
    await openSetting(/Language/);

    await pressControl(/Français/, 'radio');

    expect(screen.getByRole('heading', { name: 'Langue' })).toBeOnTheScreen();
  });

  it('shows the adjusted Hijri date at once', async () => {
    await openSetting(/Hijri date/);

    await pressControl('+1', 'radio');

    expect(screen.getByText('14 Ramadan 1448')).toBeOnTheScreen();
  });

  it('says when an official date overrides the Hijri adjustment', async () => {
    await openSetting(/Hijri date/, { feedAgeDays: 0 });

    await pressControl('+1', 'radio');

    expect(screen.getByText('13 Ramadan 1448')).toBeOnTheScreen();
    expect(screen.getByText('The official date applies this month')).toBeOnTheScreen();
  });

  it('turns the text red in red mode', async () => {
    await renderApp('/settings');

    await pressControl(/Night red mode/, 'switch');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FF0000' });
  });
});

describe('data', () => {
  it('marks the refresh row as busy until the server answers', async () => {
    await renderApp('/settings', { server: 'delayed' });
    await advanceTime(5000);

    await pressControl(/Refresh sighting data/);
    expect(screen.getByRole('button', { name: /Refresh sighting data/ })).toBeBusy();
    await advanceTime(5000);

    expect(screen.getByRole('button', { name: /Last updated today at 19:30/ })).not.toBeBusy();
  });

  it('says when the sighting data may be outdated', async () => {
    await renderApp('/settings', { feedAgeDays: 8 });

    expect(screen.getByText(/may be outdated/)).toBeOnTheScreen();
  });

  it('turns the reports on', async () => {
    await renderApp('/settings');

    await pressControl(/Crash and performance reports/, 'switch');

    expect(usePreferencesStore.getState().diagnostics).toBe(true);
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    await openSetting(/Delete all my data/);

    await pressControl('Cancel');

    expect(usePlacesStore.getState().places).toHaveLength(1);
  });

  it('reports a failed deletion until a retry succeeds', async () => {
    const { storage } = await renderApp('/settings');
    jest.spyOn(storage, 'removeItem').mockRejectedValueOnce(new Error('Rejected'));
    await pressControl(/Delete all my data/);
    await pressControl('Delete everything');
    expect(screen.getByText('Not everything was deleted')).toBeOnTheScreen();

    await pressControl('Try again');

    expect(screen.queryByText('Not everything was deleted')).toBeNull();
    expect(await storage.getAllKeys()).toEqual([]);
  });
});

describe('About', () => {
  it.each([
    /^1\.0\.0$/,
    /Your location stays on this phone/,
    /language model wrote the stories/,
    /GeoNames.*CC BY 4\.0/,
  ])('states %s', async (expectedText) => {
    await openSetting(/About Samt/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows a license's full text", async () => {
    await openSetting(/About Samt/);

    await pressControl(/Licenses/);
    await pressControl(/d3-celestial/);

    expect(screen.getByText(/Olaf Frohn.*POSSIBILITY OF SUCH DAMAGE/)).toBeOnTheScreen();
  });
});
