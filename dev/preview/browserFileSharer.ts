import type { FileSharer } from '@/core/services/fileSharer';

/** Downloads the file in place of opening a share sheet. */
export const browserFileSharer: FileSharer = {
  async shareJson(fileName, chunks) {
    const parts: string[] = [];
    for await (const chunk of chunks) parts.push(chunk);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(parts, { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
  /** The browser cannot write a PDF itself, so the page opens in a tab, ready to print. */
  async sharePdf(_fileName, html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
  deleteSharedFiles() {},
};
