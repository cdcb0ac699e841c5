import type { ClipCache } from '@/core/services/clipCache';

/** The browser's HTTP cache keeps the clips, which are served as immutable. */
export const browserClipCache: ClipCache = {
  async loadClip(url) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`GET ${url} responded with status ${response.status}`);
    return URL.createObjectURL(await response.blob());
  },
  async deleteCachedMedia() {},
};
