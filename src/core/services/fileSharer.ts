import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

/** A4, in points. Only iOS reads `margins`; Android takes them from the page's CSS. */
const PDF_PAGE = { width: 595, height: 842, margins: { top: 45, right: 45, bottom: 45, left: 45 } };

export interface FileSharer {
  /** Writes `chunks` to a temporary JSON file and opens the share sheet for it. */
  shareJson(fileName: string, chunks: AsyncIterable<string> | Iterable<string>): Promise<void>;
  /** Renders `html` to a temporary PDF file on the phone and opens the share sheet for it. */
  sharePdf(fileName: string, html: string): Promise<void>;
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
    async sharePdf(fileName, html) {
      const { uri } = await Print.printToFileAsync({ html, ...PDF_PAGE });
      const file = new File(directory, fileName);
      directory.create({ intermediates: true, idempotent: true });
      await new File(uri).move(file, { overwrite: true });
      await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    deleteSharedFiles() {
      if (directory.exists) directory.delete();
    },
  };
}
