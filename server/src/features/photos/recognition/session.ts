import { env, InferenceSession, Tensor } from 'onnxruntime-web';

import type { RgbImage } from './views.ts';

export const INPUT_NAME = 'pixels';

export function createSession(model: Uint8Array): Promise<InferenceSession> {
  env.wasm.numThreads = 1;
  return InferenceSession.create(model);
}

/** Runs `session` on one view and returns its float outputs by name. */
export async function runSession<OutputName extends string>(
  session: InferenceSession,
  { pixels, width, height }: RgbImage,
): Promise<Record<OutputName, Float32Array>> {
  const input = new Tensor('uint8', pixels, [1, height, width, 3]);
  const outputs = await session.run({ [INPUT_NAME]: input });
  const entries = Object.entries(outputs).map(([name, tensor]) => [name, tensor.data]);
  return Object.fromEntries(entries) as Record<OutputName, Float32Array>;
}
