import {
  type EquatorialCoordinates,
  toEquatorialCoordinates,
} from '@/domain/astronomy/coordinates';
import {
  addVectors,
  computeSeparationDeg,
  toUnitVector,
  type Vector3,
} from '@/domain/astronomy/vector';
import type { Constellation } from '@/domain/catalog/load-constellations';
import type { Star } from '@/domain/catalog/stars';
import { createSearchText } from '@/domain/search/search-index';

import { formatTransliteration } from './format-transliteration';
import {
  type GeoJsonPosition,
  readCelestialFeatures,
  readSourceTable,
  roundToDecimals,
  splitList,
} from './sky-sources';
import { writeDataFile } from './write-data-file';

type Column =
  'id' | 'latin_name' | 'genitive' | 'name_ar' | 'transliteration' | 'rank' | 'search_aliases';

const VERTEX_TOLERANCE_DEG = 0.02;

/** Matches vertices to stars. Mira is fainter than the catalogue, so its neighbours are joined. */
function createLineStarIndices(polyline: GeoJsonPosition[], starVectors: Vector3[]): number[] {
  const starIndices = polyline
    .map((position) => toUnitVector(...position))
    .map((vertex) =>
      starVectors.findIndex(
        (vector) => computeSeparationDeg(vector, vertex) < VERTEX_TOLERANCE_DEG,
      ),
    )
    .filter((starIndex) => starIndex >= 0);
  return starIndices.slice(1).flatMap((starIndex, index) => [starIndices[index]!, starIndex]);
}

function computeRadiusDeg(center: Vector3, vectors: Vector3[]): number {
  return Math.max(...vectors.map((vector) => computeSeparationDeg(center, vector)));
}

/** Returns the midpoint of two stars about which the whole figure fits in the smallest circle. */
function findFigureCenter(vectors: Vector3[]): Vector3 {
  return vectors
    .flatMap((first) => vectors.map((second) => addVectors(first, second)))
    .reduce((best, center) =>
      computeRadiusDeg(center, vectors) < computeRadiusDeg(best, vectors) ? center : best,
    );
}

function toRoundedCoordinates(vector: Vector3): EquatorialCoordinates {
  const { rightAscensionDeg, declinationDeg } = toEquatorialCoordinates(vector);
  return {
    rightAscensionDeg: roundToDecimals(rightAscensionDeg, 2),
    declinationDeg: roundToDecimals(declinationDeg, 2),
  };
}

export function generateConstellations(stars: readonly Star[]): void {
  const starVectors = stars.map((star) =>
    toUnitVector(star.rightAscensionDeg, star.declinationDeg),
  );
  // Serpens has two features in each file. Both parts are drawn, and the head carries the label.
  const labels = readCelestialFeatures<string, GeoJsonPosition>('constellations.json');
  const figures = readCelestialFeatures<string, GeoJsonPosition[][]>('constellations.lines.json');

  const constellations = readSourceTable<Column>('constellations.csv').map((row): Constellation => {
    const label = labels.find(({ id }) => id === row.id);
    const brightestStar = stars.find((star) => star.constellationId === row.id);
    if (!label || !brightestStar) throw new Error(`constellations.csv: unknown id "${row.id}"`);

    const lineStarIndices = figures
      .filter(({ id }) => id === row.id)
      .flatMap((figure) => figure.geometry.coordinates)
      .flatMap((polyline) => createLineStarIndices(polyline, starVectors));
    const figureVectors = [...new Set(lineStarIndices)].map((starIndex) => starVectors[starIndex]!);
    const center = findFigureCenter(figureVectors);
    return {
      id: row.id,
      genitive: row.genitive,
      nameArabic: row.name_ar,
      translit: formatTransliteration(row.transliteration),
      rank: Number(row.rank) as Constellation['rank'],
      labelPosition: toRoundedCoordinates(toUnitVector(...label.geometry.coordinates)),
      center: toRoundedCoordinates(center),
      radiusDeg: roundToDecimals(computeRadiusDeg(center, figureVectors), 2),
      brightestStarHip: brightestStar.hip,
      lineStarIndices,
      searchText: createSearchText([
        row.latin_name,
        row.name_ar,
        row.transliteration,
        ...splitList(row.search_aliases),
      ]),
    };
  });
  writeDataFile('constellations.json', constellations);
}
