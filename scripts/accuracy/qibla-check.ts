import { normalizeSignedDegrees } from '@/domain/astronomy/angles';
import { calculateQibla } from '@/domain/qibla/qibla';

import type { AccuracyCheck } from './check';
import { measureErrors, measureShare } from './check';
import { readNumber } from './reference-row';

export const QIBLA_CHECK: AccuracyCheck = {
  path: 'prayer/qibla.csv',
  measure(rows) {
    const bearingErrorsDeg: number[] = [];
    const distanceErrorsKm: number[] = [];
    const existenceMatches: boolean[] = [];

    for (const row of rows) {
      const latitudeDeg = readNumber(row, 'lat');
      const qibla = calculateQibla({ latitudeDeg, longitudeDeg: readNumber(row, 'lon') });
      // At a pole the reference gives a bearing relative to the row's arbitrary longitude.
      const isBearingExpected = row.bearingDeg !== '' && Math.abs(latitudeDeg) < 90;

      distanceErrorsKm.push(qibla.distanceKm - readNumber(row, 'distanceKm'));
      existenceMatches.push(isBearingExpected === (qibla.kind === 'bearing'));
      if (isBearingExpected && qibla.kind === 'bearing') {
        bearingErrorsDeg.push(
          normalizeSignedDegrees(qibla.bearingDeg - readNumber(row, 'bearingDeg')),
        );
      }
    }
    return [
      measureErrors('Qibla bearing', '°', 0.0001, bearingErrorsDeg),
      measureErrors('Qibla distance', 'km', 0.001, distanceErrorsKm),
      measureShare('Qibla defined or not', existenceMatches),
    ];
  },
};
