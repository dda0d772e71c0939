import { View } from 'react-native';

import type { TimetableRow } from '@/domain/prayer/timetable-rows';

import { PrayerRow } from './PrayerRow';

export function PrayerList({ rows, timeZone }: { rows: TimetableRow[]; timeZone: string }) {
  return (
    <View role="list">
      {rows.map((row, index) => (
        <PrayerRow
          key={row.name}
          {...row}
          timeZone={timeZone}
          hasDivider={index > 0 && row.status !== 'next' && rows[index - 1]?.status !== 'next'}
        />
      ))}
    </View>
  );
}
