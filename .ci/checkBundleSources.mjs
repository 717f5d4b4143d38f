// Fails if a production bundle contains a module from the app's dev or test directories.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';

const exportDirectory = process.argv[2];

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8'));
}

const { fileMetadata } = readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = readJson(`${fileMetadata[platform].bundle}.map`);
  assert.ok(sources.includes('/mobile/App.tsx'), `${platform} source map lacks /mobile/App.tsx`);
  const standInSources = sources.filter((source) =>
    /^\/(mobile\/(dev|test|e2e)|server)\//.test(source),
  );
  assert.deepEqual(standInSources, [], `${platform} bundle contains ${standInSources.join(', ')}`);
}
