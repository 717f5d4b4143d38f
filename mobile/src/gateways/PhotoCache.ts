export interface PhotoSource {
  /** Unique per photo and size. The content behind a key never changes. */
  key: string;
  url: string;
  headers: Record<string, string>;
}

/** Keeps photos on the device, out of reach of the system's cache eviction. */
export interface PhotoCache {
  /** Returns a local URI, after downloading the photo if it is not stored yet. */
  loadPhoto(source: PhotoSource): Promise<string>;
  /** Deletes every stored photo whose key is not in `keys`. */
  retainPhotos(keys: readonly string[]): Promise<void>;
}
