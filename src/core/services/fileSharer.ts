import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

export interface FileSharer {
  /** Writes `chunks` to a temporary JSON file and opens the share sheet for it. */
  shareJson(fileName: string, chunks: AsyncIterable<string> | Iterable<string>): Promise<void>;
  /** Deletes the temporary files, which the receiving app may still read after sharing ends. */
  deleteSharedFiles(): void;
}

export function createDeviceFileSharer(): FileSharer {
  const directory = new Directory(Paths.cache, 'shared');
  return {
    async shareJson(fileName, chunks) {
      const file = new File(directory, fileName);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open();
      try {
        for await (const chunk of chunks) handle.writeBytes(new TextEncoder().encode(chunk));
      } finally {
        handle.close();
      }
      await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },
    deleteSharedFiles() {
      if (directory.exists) directory.delete();
    },
  };
}
