import fc from 'fast-check';

import { toObserver } from '@/domain/places/place';
import { DEFAULT_PRAYER_SETTINGS, mapPrayers, METHOD_IDS } from '@/domain/prayer/prayer-settings';
import { calculatePrayerDay } from '@/domain/prayer/prayer-times';
import { containsPoint } from '@/domain/sky-map/plane';
import { getLabelBox } from '@/domain/star-chart/label-layout';
import { containsBox, overlapsBox } from '@/domain/star-chart/shapes';
import { addDays } from '@/domain/time/civil-date';

import { createSunPathGeometry } from './sun-path-geometry';
import { layOutSunPathLabels } from './sun-path-labels';

interface Range {
  min: number;
  max: number;
}

/** Persian has the widest labels. */
const WIDE_LABELS = { fajr: 56, sunrise: 66, dhuhr: 52, asr: 28, maghrib: 62, isha: 28 };

function createGeometryArbitrary(latitudeRange: Range, widthRange: Range, heightRange: Range) {
  return fc
    .record({
      lat: fc.integer(latitudeRange),
      dayIndex: fc.integer({ min: 0, max: 364 }),
      method: fc.constantFrom(...METHOD_IDS),
      width: fc.integer(widthRange),
      height: fc.integer(heightRange),
    })
    .map(({ lat, dayIndex, method, width, height }) => {
      const place = { lat, lon: 0, elevationM: 0, timeZone: 'UTC' };
      const date = addDays({ year: 2027, month: 1, day: 1 }, dayIndex);
      const day = calculatePrayerDay(place, date, { ...DEFAULT_PRAYER_SETTINGS, method });
      return createSunPathGeometry(toObserver(place), day, width, height);
    });
}

const anyGeometry = createGeometryArbitrary(
  { min: -90, max: 90 },
  { min: 320, max: 430 },
  { min: 48, max: 184 },
);
const anyLabelWidths = fc.record(mapPrayers(() => fc.integer({ min: 16, max: 80 })));
const anyLayout = fc.tuple(anyGeometry, anyLabelWidths).map(([geometry, labelWidths]) => ({
  frame: { left: 0, top: 0, right: geometry.width, bottom: geometry.height },
  marks: Object.values(geometry.marks),
  boxes: layOutSunPathLabels(geometry, labelWidths).map(({ position, size }) =>
    getLabelBox(position, size),
  ),
}));

test('no two labels overlap, at any latitude, season and size', () => {
  fc.assert(
    fc.property(anyLayout, ({ boxes }) => {
      const overlappingBoxes = boxes.filter((box) =>
        boxes.some((otherBox) => otherBox !== box && overlapsBox(box, otherBox)),
      );
      expect(overlappingBoxes).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

test('every label stays inside the drawing, and so clear of the countdown', () => {
  fc.assert(
    fc.property(anyLayout, ({ frame, boxes }) => {
      expect(boxes.filter((box) => !containsBox(frame, box))).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

test('all six marks stay inside the drawing', () => {
  fc.assert(
    fc.property(anyLayout, ({ frame, marks }) => {
      expect(marks.filter((mark) => !containsPoint(frame, mark))).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

test('all six labels fit the full-size drawing from Yemen to Turkey', () => {
  const regionalGeometry = createGeometryArbitrary(
    { min: 12, max: 42 },
    { min: 360, max: 430 },
    { min: 184, max: 184 },
  );
  fc.assert(
    fc.property(regionalGeometry, (geometry) => {
      expect(layOutSunPathLabels(geometry, WIDE_LABELS)).toHaveLength(6);
    }),
    { numRuns: 500 },
  );
});
