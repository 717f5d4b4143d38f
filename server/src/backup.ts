import path from 'node:path';
import { createBackup } from './services/backup.js';

const dataDirectory = process.env.DATA_DIRECTORY;
const outputDirectory = process.argv[2];
if (!dataDirectory || !outputDirectory) {
  process.stderr.write('Usage: DATA_DIRECTORY=<directory> npm run backup -- <output directory>\n');
  process.exit(2);
}

const { missingPhotoIds } = await createBackup(dataDirectory, outputDirectory);
process.stdout.write(`Backup written to ${path.resolve(outputDirectory)}\n`);
if (missingPhotoIds.length > 0) {
  process.stderr.write(`Omitted photos whose files are missing: ${missingPhotoIds.join(', ')}\n`);
  process.exitCode = 1;
}
