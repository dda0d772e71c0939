import { equatorialToEclipticJ2000 } from '@/domain/astronomy/coordinates';
import { getLatitudeDeg, getLongitudeDeg, toUnitVector } from '@/domain/astronomy/vector';
import type { Star } from '@/domain/catalog/stars';
import type { Mansion, MansionStar, SkyPosition } from '@/domain/mansions/load-mansions';
import { getSectorStartDeg, MANSION_COUNT, shiftMansionIndex } from '@/domain/mansions/sectors';
import { createSearchText } from '@/domain/search/search-index';

import { formatTransliteration } from './format-transliteration';
import { readSourceTable, roundToDecimals, splitList } from './sky-sources';
import { getSourceStar } from './stars';
import { writeDataFile } from './write-data-file';

type Column =
  | 'index'
  | 'name_ar'
  | 'name_ar_vocalised'
  | 'short_name_ar'
  | 'transliteration'
  | 'variants_ar'
  | 'variants_transliteration'
  | 'search_aliases'
  | 'marker_type'
  | 'marker_hips'
  | 'principal_hip'
  | 'cluster_id'
  | 'context_hips'
  | 'line_segments'
  | 'context_segments'
  | 'centroid_ra_deg'
  | 'centroid_dec_deg'
  | 'figure_ar'
  | 'almanac_name_ar'
  | 'almanac_rising_date'
  | 'season_id'
  | 'season_ar'
  | 'season_transliteration'
  | 'saying_ar';

function createSkyPosition(rightAscensionDeg: number, declinationDeg: number): SkyPosition {
  const eclipticVector = equatorialToEclipticJ2000(toUnitVector(rightAscensionDeg, declinationDeg));
  return {
    rightAscensionDeg,
    declinationDeg,
    longitudeDeg: roundToDecimals(getLongitudeDeg(eclipticVector), 3),
    latitudeDeg: roundToDecimals(getLatitudeDeg(eclipticVector), 3),
  };
}

function createMansionStars(hipsCell: string, stars: readonly Star[]): MansionStar[] {
  return splitList(hipsCell)
    .map((hip) => getSourceStar(stars, hip))
    .sort((first, second) => first.index - second.index)
    .map((star) => ({
      hip: star.hip,
      ...createSkyPosition(star.rightAscensionDeg, star.declinationDeg),
      magnitude: star.magnitude,
      colorIndex: star.colorIndex,
      designation: star.designation,
      constellationId: star.constellationId,
    }));
}

/** Parses "8832-8903" and "05-12". */
function parseNumberPair(text: string): [number, number] {
  const match = /^(\d+)-(\d+)$/.exec(text);
  if (!match)
    throw new Error(`mansions.csv: expected two numbers joined by "-", received "${text}"`);
  return [Number(match[1]), Number(match[2])];
}

function createMansion(row: Record<Column, string>, stars: readonly Star[]): Mansion {
  const index = Number(row.index);
  const variants = splitList(row.variants_ar);
  const variantTransliterations = splitList(row.variants_transliteration);
  const [month, day] = parseNumberPair(row.almanac_rising_date);
  return {
    index,
    nameArabic: row.name_ar,
    nameVocalized: row.name_ar_vocalised,
    rimName: row.short_name_ar || row.name_ar,
    translit: formatTransliteration(row.transliteration),
    otherNames: variants.map((nameArabic, variantIndex) => ({
      nameArabic,
      translit: formatTransliteration(variantTransliterations[variantIndex]!),
    })),
    eclipticStartDeg: getSectorStartDeg(index),
    centroid: createSkyPosition(Number(row.centroid_ra_deg), Number(row.centroid_dec_deg)),
    markerType: row.marker_type as Mansion['markerType'],
    clusterId: (row.cluster_id || null) as Mansion['clusterId'],
    stars: createMansionStars(row.marker_hips, stars),
    contextStars: createMansionStars(row.context_hips, stars),
    principalHip: row.principal_hip === '' ? null : Number(row.principal_hip),
    lines: splitList(row.line_segments).map(parseNumberPair),
    contextLines: splitList(row.context_segments).map(parseNumberPair),
    figureArabic: row.figure_ar || null,
    group: index <= MANSION_COUNT / 2 ? 'shami' : 'yamani',
    oppositeIndex: shiftMansionIndex(index, MANSION_COUNT / 2),
    almanacNameArabic: row.almanac_name_ar,
    almanacRising: { month, day },
    season: {
      id: row.season_id,
      nameArabic: row.season_ar,
      translit: formatTransliteration(row.season_transliteration),
    },
    sayingArabic: row.saying_ar || null,
    searchText: createSearchText([
      row.name_ar,
      row.transliteration,
      row.almanac_name_ar,
      ...variants,
      ...variantTransliterations,
      ...splitList(row.search_aliases),
    ]),
  };
}

export function generateMansions(stars: readonly Star[]): void {
  const mansions = readSourceTable<Column>('mansions.csv').map((row) => createMansion(row, stars));
  writeDataFile('mansions.json', mansions);
}
