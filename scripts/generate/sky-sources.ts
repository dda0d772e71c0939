import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readCsv } from '../read-csv';

const D3_CELESTIAL_DIRECTORY = path.join(__dirname, '../../node_modules/d3-celestial/data');

/** J2000 degrees, with the right ascension in -180..180. */
export type GeoJsonPosition = [rightAscensionDeg: number, declinationDeg: number];

interface Feature<Id, Coordinates, Properties> {
  id: Id;
  geometry: { coordinates: Coordinates };
  properties: Properties;
}

export function readCelestialFile<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(D3_CELESTIAL_DIRECTORY, fileName), 'utf8')) as Content;
}

export function readCelestialFeatures<Id, Coordinates, Properties = unknown>(fileName: string) {
  return readCelestialFile<{ features: Feature<Id, Coordinates, Properties>[] }>(fileName).features;
}

export function readSourceTable<Column extends string>(fileName: string): Record<Column, string>[] {
  return readCsv<Column>(path.join(__dirname, 'sources', fileName));
}

/** Splits a cell that lists values between semicolons. */
export function splitList(cell: string): string[] {
  return cell === '' ? [] : cell.split(';');
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
