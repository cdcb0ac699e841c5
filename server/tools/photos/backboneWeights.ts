import { readFile } from 'node:fs/promises';

import { ggufMetadata } from 'hyllama';

const ARCHITECTURE = 'mobilenetv3-small';
const DATA_ALIGNMENT = 32;
const GGUF_FLOAT16 = 1;

interface WeightTensor {
  /** Outermost dimension first, as in ONNX. GGUF lists the innermost first. */
  dims: number[];
  isFloat16: boolean;
  data: Uint8Array;
}

/** Tensors by their torchvision parameter name. */
export type BackboneWeights = Map<string, WeightTensor>;

export async function readBackboneWeights(ggufPath: string): Promise<BackboneWeights> {
  const file = new Uint8Array(await readFile(ggufPath));
  const { metadata, tensorInfos } = ggufMetadata(file.buffer);
  if (metadata['general.architecture'] !== ARCHITECTURE) {
    throw new Error(`general.architecture of ${ggufPath} must be "${ARCHITECTURE}"`);
  }

  const tensors = tensorInfos.map(({ name, shape, type, offset }) => {
    const dims = shape.map(Number).reverse();
    const isFloat16 = type === GGUF_FLOAT16;
    const byteLength = dims.reduce((product, size) => product * size, isFloat16 ? 2 : 4);
    return { name, dims, isFloat16, start: Number(offset), end: Number(offset) + byteLength };
  });

  // The data section starts at an aligned offset and runs to the end of the file.
  const dataLength = Math.max(...tensors.map(({ end }) => end));
  const data = file.subarray(
    Math.floor((file.length - dataLength) / DATA_ALIGNMENT) * DATA_ALIGNMENT,
  );
  return new Map(
    tensors.map(({ name, dims, isFloat16, start, end }) => [
      name,
      { dims, isFloat16, data: data.subarray(start, end) },
    ]),
  );
}
