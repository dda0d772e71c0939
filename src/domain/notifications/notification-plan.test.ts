import fc from 'fast-check';

import { DEFAULT_PRAYER_SETTINGS, mapPrayers, PRAYER_NAMES } from '../prayer/prayer-settings';
import { chooseTriggerMs, planNotifications } from './notification-plan';

const RIYADH = { lat: 24.7, lon: 46.7, elevationM: 0, timeZone: 'Asia/Riyadh' };
const CAIRO = { lat: 30.0444, lon: 31.2357, elevationM: 0, timeZone: 'Africa/Cairo' };
const TROMSO = { lat: 69.6492, lon: 18.9553, elevationM: 0, timeZone: 'Europe/Oslo' };
const CHATHAM = { lat: -43.815, lon: -176.709, elevationM: 0, timeZone: 'Pacific/Chatham' };
const FAJR_MS = Date.parse('2027-02-20T05:05+03:00');

function createSettings(enabledNames) {
  return {
    ...DEFAULT_PRAYER_SETTINGS,
    method: 'UmmAlQura',
    notify: mapPrayers((name) => enabledNames.includes(name)),
  };
}

describe('planNotifications', () => {
  it('plans nothing, not even the reminder, when every prayer is off', () => {
    expect(planNotifications(RIYADH, createSettings([]), FAJR_MS)).toEqual([]);
  });

  it('ends with the reminder, a minute after the last prayer', () => {
    const plan = planNotifications(RIYADH, createSettings(['fajr', 'isha']), FAJR_MS - 1);

    expect(plan.at(-1)).toMatchObject({
      kind: 'reminder',
      instantMs: plan.at(-2).instantMs + 60_000,
    });
  });

  it('keeps a time that the system may still be delivering', () => {
    const [firstEntry] = planNotifications(RIYADH, createSettings(['fajr']), FAJR_MS + 59_000);

    expect(firstEntry.instantMs).toBe(FAJR_MS);
  });

  it('drops a time once its minute is over', () => {
    const [firstEntry] = planNotifications(RIYADH, createSettings(['fajr']), FAJR_MS + 60_000);

    expect(firstEntry.instantMs).toBeGreaterThan(FAJR_MS);
  });

  const createPlanProperty = (checkPlan) =>
    fc.property(
      fc.constantFrom(RIYADH, CAIRO, TROMSO, CHATHAM),
      fc.subarray([...PRAYER_NAMES], { minLength: 1 }),
      fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2029, 0) }),
      (place, enabledNames, nowMs) =>
        checkPlan(
          planNotifications(place, createSettings(enabledNames), nowMs),
          enabledNames,
          nowMs,
        ),
    );

  it('has seven upcoming whole minutes for each enabled prayer, anywhere and at any time', () => {
    fc.assert(
      createPlanProperty((plan, enabledNames, nowMs) => {
        const entries = plan.filter(
          ({ instantMs }) => instantMs > nowMs && instantMs % 60_000 === 0,
        );

        expect(mapPrayers((name) => entries.filter(({ kind }) => kind === name).length)).toEqual(
          mapPrayers((name) => (enabledNames.includes(name) ? 7 : 0)),
        );
      }),
    );
  });

  it('gives each entry a unique identifier', () => {
    fc.assert(
      createPlanProperty((plan) =>
        expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length),
      ),
    );
  });
});

describe('chooseTriggerMs', () => {
  it.each([true, false])(
    'submits the exact instant outside the margin (pending: %s)',
    (isPending) => {
      expect(chooseTriggerMs(FAJR_MS, FAJR_MS - 5000, isPending)).toBe(FAJR_MS);
    },
  );

  it('leaves a pending entry within the margin untouched', () => {
    expect(chooseTriggerMs(FAJR_MS, FAJR_MS - 4999, true)).toBeNull();
  });

  it('defers a new entry to the end of the margin', () => {
    expect(chooseTriggerMs(FAJR_MS, FAJR_MS - 1000, false)).toBe(FAJR_MS + 4000);
  });
});
