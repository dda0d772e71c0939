import type { PlaceDraft } from '@/domain/places/place';

type SampleRow = [
  name: string,
  arabicName: string,
  lat: number,
  lon: number,
  elevationM: number,
  timeZone: string,
  countryCode: string,
];

const SAMPLE_ROWS = {
  riyadh: ['Riyadh', 'الرياض', 24.7, 46.7, 612, 'Asia/Riyadh', 'SA'],
  cairo: ['Cairo', 'القاهرة', 30.0444, 31.2357, 23, 'Africa/Cairo', 'EG'],
  casablanca: ['Casablanca', 'الدار البيضاء', 33.5731, -7.5898, 0, 'Africa/Casablanca', 'MA'],
  amman: ['Amman', 'عمّان', 31.95, 35.93, 0, 'Asia/Amman', 'JO'],
  tehran: ['Tehran', 'طهران', 35.6892, 51.389, 1178, 'Asia/Tehran', 'IR'],
  istanbul: ['Istanbul', 'إسطنبول', 41.0082, 28.9784, 39, 'Europe/Istanbul', 'TR'],
  tunis: ['Tunis', 'تونس', 36.81, 10.18, 10, 'Africa/Tunis', 'TN'],
  nouakchott: ['Nouakchott', 'نواكشوط', 18.07, -15.96, 7, 'Africa/Nouakchott', 'MR'],
  london: ['London', 'لندن', 51.5, -0.1, 25, 'Europe/London', 'GB'],
  tromso: ['Tromsø', 'ترومسو', 69.6492, 18.9553, 10, 'Europe/Oslo', 'NO'],
  sydney: ['Sydney', 'سيدني', -33.8688, 151.2093, 20, 'Australia/Sydney', 'AU'],
  kaaba: [
    'Al-Masjid al-Haram, Makkah al-Mukarramah',
    'المسجد الحرام في مكة المكرمة',
    21.4225,
    39.8262,
    300,
    'Asia/Riyadh',
    'SA',
  ],
} satisfies Record<string, SampleRow>;

export type SamplePlaceId = keyof typeof SAMPLE_ROWS;
export const SAMPLE_PLACE_IDS = Object.keys(SAMPLE_ROWS) as SamplePlaceId[];

export function getSamplePlace(id: SamplePlaceId, hasArabicName = false): PlaceDraft {
  const [name, arabicName, lat, lon, elevationM, timeZone, countryCode] = SAMPLE_ROWS[id];
  return {
    name: hasArabicName ? arabicName : name,
    lat,
    lon,
    elevationM,
    timeZone,
    countryCode,
    source: 'search',
  };
}
