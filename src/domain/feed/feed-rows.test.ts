import { createReport } from '../../../tests/feed-rows';
import { selectNote } from './feed-rows';

it.each([
  [{ ar: 'ضباب', en: 'Haze', tr: 'Pus' }, 'Pus'],
  [{ ar: 'ضباب', en: 'Haze' }, 'Haze'],
  [{ ar: 'ضباب', tr: '' }, 'ضباب'],
  [{}, null],
])('selects for Turkish from %j the note %j', (note, expectedNote) => {
  expect(selectNote(createReport({ note }), 'tr')).toBe(expectedNote);
});
