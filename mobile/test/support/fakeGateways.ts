import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import axios from 'axios';
import { FakePushGateway } from '../../dev/FakePushGateway';
import type { Gateways } from '../../src/gateways/Gateways';
import type { PhotoCache, PhotoSource } from '../../src/gateways/PhotoCache';
import type { CalendarFile, ShareGateway } from '../../src/gateways/ShareGateway';
import type { TokenStorage } from '../../src/gateways/TokenStorage';
import type { UploadGateway } from '../../src/gateways/UploadGateway';
import { FakeDialogGateway } from './FakeDialogGateway';

class InMemoryTokenStorage implements TokenStorage {
  token: string | null = null;

  async getToken() {
    return this.token;
  }

  async setToken(token: string) {
    this.token = token;
  }

  async deleteToken() {
    this.token = null;
  }
}

class InMemoryPhotoCache implements PhotoCache {
  storedKeys: string[] = [];

  async loadPhoto({ key, url, headers }: PhotoSource) {
    if (!this.storedKeys.includes(key)) {
      await axios.get(url, { headers });
      this.storedKeys = [...new Set([...this.storedKeys, key])];
    }
    return `file:///photos/${key}`;
  }

  async retainPhotos(keys: readonly string[]) {
    this.storedKeys = this.storedKeys.filter((key) => keys.includes(key));
  }
}

class FakeShareGateway implements ShareGateway {
  readonly sharedFiles: CalendarFile[] = [];
  readonly sharedTexts: string[] = [];

  async shareCalendarFile(file: CalendarFile) {
    this.sharedFiles.push(file);
  }

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }
}

const fileUploadGateway: UploadGateway = {
  async appendFile(formData, { uri, name, mimeType }) {
    const content = await readFile(fileURLToPath(uri));
    formData.append('file', new File([content], name, { type: mimeType }));
  },
};

export type FakeGateways = ReturnType<typeof createFakeGateways>;

export function createFakeGateways() {
  return {
    dialog: new FakeDialogGateway(),
    photoCache: new InMemoryPhotoCache(),
    push: new FakePushGateway(),
    revocationStorage: new InMemoryTokenStorage(),
    share: new FakeShareGateway(),
    systemSettings: { openSettings: jest.fn(async () => {}) },
    tokenStorage: new InMemoryTokenStorage(),
    upload: fileUploadGateway,
  } satisfies Gateways;
}
