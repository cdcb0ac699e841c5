import { Inflate } from 'fflate';

/** fflate as a codec for zip.js, whose own JavaScript codec never returns on some corrupt input. */
export class InflateStream extends TransformStream<Uint8Array, Uint8Array> {
  constructor() {
    const inflater = new Inflate();
    super({
      start(controller) {
        inflater.ondata = (bytes) => controller.enqueue(bytes);
      },
      transform: (chunk) => inflater.push(chunk),
    });
  }
}
