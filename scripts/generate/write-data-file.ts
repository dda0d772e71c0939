import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/data');

/** Writes `value` as minified JSON to assets/data/`fileName`. Throws on NaN and Infinity. */
export function writeDataFile(fileName: string, value: unknown): void {
  const json = JSON.stringify(value, (key, member: unknown) => {
    if (typeof member === 'number' && !Number.isFinite(member)) {
      throw new RangeError(`${fileName}: "${key}" must be finite, received ${member}`);
    }
    return member;
  });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${json}\n`);
}
