import { basename } from 'node:path';
import { config as loadEnvFile } from 'dotenv';
import { makeBackup } from './services/backups/makeBackup';
import { restoreBackup } from './services/backups/restoreBackup';
import { placesIn, readStorageSettings } from './settings';

async function main([command, backup]: string[]): Promise<string> {
  loadEnvFile({ quiet: true });
  const places = placesIn(readStorageSettings(process.env));
  return command === 'restore'
    ? `Restored backup ${await restoreBackup(places, backup && basename(backup))}.`
    : `Made backup ${await makeBackup(places)}.`;
}

main(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
