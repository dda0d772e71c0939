import { parseArgs } from 'node:util';

import { readGazetteer } from '../cities/gazetteer.js';
import { replaceCities } from '../cities/replace-cities.js';
import { cities } from '../db/schema.js';
import { runDatabaseCommand } from './run-command.js';

await runDatabaseCommand(async (database) => {
  const { values } = parseArgs({ options: { 'if-empty': { type: 'boolean' } } });
  if (values['if-empty'] && (await database.$count(cities)) > 0) return;

  console.log('Importing cities from GeoNames...');
  const gazetteer = await readGazetteer();
  await replaceCities(database, gazetteer);
  console.log(`Imported ${gazetteer.length} cities.`);
});
