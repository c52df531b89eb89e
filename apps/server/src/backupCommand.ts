import { basename } from 'node:path';
import { config as loadEnvFile } from 'dotenv';
import { makeBackup } from './services/backups/makeBackup';
import { restoreBackup } from './services/backups/restoreBackup';
import { getStorageLocations, readStorageSettings } from './settings';

async function main([command, backup]: string[]): Promise<string> {
  loadEnvFile({ quiet: true });
  const locations = getStorageLocations(readStorageSettings(process.env));
  return command === 'restore'
    ? `Restored backup ${await restoreBackup(locations, backup && basename(backup))}.`
    : `Made backup ${await makeBackup(locations)}.`;
}

main(process.argv.slice(2)).then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
