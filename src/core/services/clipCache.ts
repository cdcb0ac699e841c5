import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export interface ClipCache {
  /** Resolves to a local URI of the clip at `url`, downloading it on first use. */
  loadClip(url: string): Promise<string>;
  /** Deletes every clip and cached image, which together show what she has viewed. */
  deleteCachedMedia(): Promise<void>;
}

/** A clip's file name holds the hash of its content, so a cached file is never stale. */
export function createDeviceClipCache(): ClipCache {
  const directory = new Directory(Paths.cache, 'clips');
  return {
    async loadClip(url) {
      const fileName = url.slice(url.lastIndexOf('/') + 1);
      const file = new File(directory, fileName);
      if (file.exists) return file.uri;
      directory.create({ idempotent: true });
      // On Android a failed download leaves a partial file, so it gets its name only when whole.
      const partialFile = new File(directory, `${fileName}.partial`);
      await File.downloadFileAsync(url, partialFile, { idempotent: true });
      partialFile.rename(fileName);
      return file.uri;
    },
    async deleteCachedMedia() {
      if (directory.exists) directory.delete();
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}
