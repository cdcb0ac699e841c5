import { cpSync } from 'node:fs';

// Expo serves dev/public, so the preview decodes barcodes without a CDN.
cpSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'), 'public/zxing_reader.wasm');
