import type { Frame } from '../motion/frames.ts';

const EFFORT_DIVISOR = 100;
/** Distances within this ratio of the largest count as equal, so the earliest such frame wins. */
const TIE_RATIO = 0.98;

/** Sum of squared joint displacements; the cues and the effort break ties. */
function getPoseDistance(first: Frame, second: Frame): number {
  const secondBones = Object.values(second.bones);
  const jointDistance = Object.values(first.bones).reduce(
    (sum, { position }, i) => sum + position.distanceToSquared(secondBones[i]!.position),
    0,
  );
  const [firstTorso, secondTorso] = [first.pose.torso, second.pose.torso];
  const cueDistance =
    Math.abs(firstTorso.breath - secondTorso.breath) +
    Math.abs(firstTorso.squeeze - secondTorso.squeeze);
  return (
    jointDistance + cueDistance + Math.abs(firstTorso.effort - secondTorso.effort) / EFFORT_DIVISOR
  );
}

/** The first frame and the `count - 1` frames that differ most from those before, in loop order. */
export function selectKeyPoses(frames: Frame[], count: number): Frame[] {
  const selected = [frames[0]!];
  while (selected.length < count) {
    const distances = frames.map((frame) =>
      Math.min(...selected.map((other) => getPoseDistance(frame, other))),
    );
    const maxDistance = Math.max(...distances);
    if (!(maxDistance > 0)) break;
    selected.push(frames[distances.findIndex((distance) => distance > maxDistance * TIE_RATIO)]!);
  }
  return selected.sort((first, second) => first.phase - second.phase);
}

/** The frame that differs most from the first. */
export function selectPosterFrame(frames: Frame[]): Frame {
  return selectKeyPoses(frames, 2).at(-1)!;
}
