import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { SAMPLE_IMAGE_PATH } from './factories';

const documentDirectory = path.join(tmpdir(), `kabino-documents-${randomUUID()}`);

afterAll(() => rmSync(documentDirectory, { recursive: true, force: true }));

/** Makes the next document picker return a real file with `content`. */
export function stubPickedDocument(content: string | Uint8Array) {
  const filePath = path.join(documentDirectory, randomUUID());
  mkdirSync(documentDirectory, { recursive: true });
  writeFileSync(filePath, content);
  const asset = {
    uri: pathToFileURL(filePath).href,
    name: 'calendar.ics',
    size: statSync(filePath).size,
    mimeType: 'text/calendar',
    lastModified: Date.now(),
  };
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [asset] });
}

/** Makes the next photo picker return `imageCount` real images. */
export function stubPickedImages(imageCount = 1) {
  const assets = Array.from({ length: imageCount }, () => ({
    uri: pathToFileURL(SAMPLE_IMAGE_PATH).href,
    width: 1024,
    height: 1024,
    fileSize: statSync(SAMPLE_IMAGE_PATH).size,
    mimeType: 'image/png',
  }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
}
