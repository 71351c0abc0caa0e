import type { PhotoFiles } from '@Services/Photos/photoServices';

export class InMemoryPhotoFiles implements PhotoFiles {
  private readonly files = new Map<string, Uint8Array>();

  async getUri(key: string) {
    return this.files.has(key) ? `memory://photos/${key}.jpg` : null;
  }

  async read(key: string) {
    return this.files.get(key) ?? null;
  }

  async write(key: string, bytes: Uint8Array) {
    this.files.set(key, bytes);
  }

  async remove(key: string) {
    this.files.delete(key);
  }

  async listKeys() {
    return [...this.files.keys()];
  }
}
