import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { getChromiumPath, getDatabaseUrl } from './environment';

const OUTPUT_DIRECTORY = path.resolve(`test-results/barcodes-${process.pid}`);
const VIDEO_PATH = path.join(OUTPUT_DIRECTORY, 'camera.y4m');
const FRAME = { width: 480, height: 640 };
const BARS = { moduleWidth: 2, top: 265, bottom: 375 };

/** Invented products. */
export const BISCUIT_BARCODE = '8900000000012';
export const NO_ENERGY_BARCODE = '8900000000029';
export const UNKNOWN_BARCODE = '8900000000036';

/** For `test.use`: Chromium's camera shows what `showBarcodeToCamera` last wrote. */
export const CAMERA_LAUNCH_OPTIONS = {
  executablePath: getChromiumPath(),
  args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO_PATH}`],
};

/** Writes a one-frame video of the EAN-13 symbol of `code`, or of no symbol. */
export async function showBarcodeToCamera(code: string | null) {
  const luma = Buffer.alloc(FRAME.width * FRAME.height, code ? 225 : 90);
  if (code) {
    const wasmBinary = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
    prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmBinary).buffer } });
    const { symbol } = await writeBarcode(code, { format: 'EAN13' });
    const left = (FRAME.width - symbol.width * BARS.moduleWidth) / 2;
    for (let y = BARS.top; y < BARS.bottom; y += 1) {
      for (let x = 0; x < symbol.width * BARS.moduleWidth; x += 1) {
        if (symbol.data[Math.floor(x / BARS.moduleWidth)] === 0)
          luma[y * FRAME.width + left + x] = 25;
      }
    }
  }
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chroma = Buffer.alloc(luma.length / 2, 128);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(VIDEO_PATH, Buffer.concat([Buffer.from(header), luma, chroma]));
}

/** Adds two packaged foods with the operator's Open Food Facts importer. */
export function importPackagedFoods() {
  const macros = { proteins_100g: 7, carbohydrates_100g: 68, fat_100g: 20 };
  const products = [
    {
      code: BISCUIT_BARCODE,
      product_name: 'Elaichi biscuits',
      brands: 'Testwala',
      serving_quantity: 25,
      nutriments: { ...macros, 'energy-kcal_100g': 480 },
    },
    {
      code: NO_ENERGY_BARCODE,
      product_name: 'Millet puffs',
      brands: 'Testwala',
      nutriments: { proteins_100g: 9 },
    },
  ];
  const exportPath = path.join(OUTPUT_DIRECTORY, 'products.jsonl');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(exportPath, products.map((product) => JSON.stringify(product)).join('\n'));
  execFileSync('npm', ['--prefix', 'server', 'run', 'import:foods', '--', exportPath], {
    env: { ...process.env, DATABASE_URL: getDatabaseUrl() },
  });
}
