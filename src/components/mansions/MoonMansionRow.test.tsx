import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { applyLocale } from '@/i18n/i18n';

import { AppearanceScope } from '../AppearanceScope';
import { MoonMansionRow } from './MoonMansionRow';

// Today shows this row at launch, so every test here fails if the row loads the stars.
jest.mock('@assets/data/stars.json', () => {
  throw new Error('MoonMansionRow must not load the star catalogue');
});
jest.mock('@assets/locales/en/stars.json', () => {
  throw new Error('MoonMansionRow must not load the star stories');
});

/** By astronomy-engine, the Moon is then in mansion 3, which it leaves at 19:15 UTC. */
const NOW_MS = Date.parse('2027-01-18T12:00Z');

async function renderRow(timeZone) {
  applyLocale({ language: 'en', numberingSystem: 'latin', uses24HourClock: true });
  renderRouter(
    {
      index: () => <MoonMansionRow nowMs={NOW_MS} timeZone={timeZone} />,
      'mansions/[index]': () => null,
    },
    { wrapper: AppearanceScope },
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
}

describe('MoonMansionRow', () => {
  it('gives the time at which the Moon moves on', async () => {
    await renderRow('Asia/Riyadh');

    expect(screen.getByText('Mansion 3, until 22:15')).toBeVisible();
  });

  it('adds the weekday when the Moon moves on after midnight', async () => {
    await renderRow('Australia/Sydney');

    expect(screen.getByText('Mansion 3, until Tue 06:15')).toBeVisible();
  });

  it('opens the mansion', async () => {
    await renderRow('Asia/Riyadh');

    fireEvent.press(screen.getByRole('button', { name: 'Moon in al-Thurayyā' }));

    expect(screen).toHavePathname('/mansions/3');
  });
});
