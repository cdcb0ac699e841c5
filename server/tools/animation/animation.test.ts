import { describe, expect, test } from 'vitest';

import { EquipmentSchema } from '../../src/features/exercises/schemas.ts';
import type { Entry } from './catalogue/entry.ts';
import { resolveEntry } from './catalogue/entryResolution.ts';
import { findDuplicateClips } from './checks/duplicateClips.ts';
import { findDuplicateTexts } from './checks/duplicateTexts.ts';
import { checkMovement } from './checks/movementChecks.ts';
import { alternateSides, ARMS, holdPose, POSE, type Pose, PROP, repeatPoses } from './kit.ts';
import { getBodyClearance } from './motion/clearance.ts';
import { getFrameKey, solveFrames, solveStillFrames } from './motion/frames.ts';
import { groundPose } from './motion/grounding.ts';
import { getLandmark } from './motion/landmarks.ts';
import { resolvePose } from './motion/poseResolution.ts';
import { CHANNEL_COUNT } from './render/image.ts';
import { createRenderer } from './render/renderer.ts';

const MESH_BUILD_TIMEOUT_MS = 60_000;
const IMAGE_SIZE = 96;

function createEntry(overrides: Partial<Entry> = {}) {
  return resolveEntry({
    name: 'Squat',
    pattern: 'squat',
    targetMuscles: ['quads'],
    pregnancy: 'suitable',
    steps: ['Stand.', 'Sit.', 'Rise.'],
    mistakes: ['Rushing.', 'Slouching.'],
    levelNote: 'Start shallow.',
    motion: repeatPoses([POSE.stand, POSE.squat]),
    ...overrides,
  });
}

function solvePose(pose: Pose) {
  return groundPose(resolvePose(pose));
}

function renderLastPose(overrides: Partial<Entry> = {}) {
  const { movement } = createEntry(overrides);
  const frames = solveStillFrames(movement);
  const options = { sizePixels: IMAGE_SIZE, supersampling: 2, isTransparent: true };
  return createRenderer(movement, frames, options)(frames.at(-1)!).pixels;
}

describe('grounding', () => {
  test('a body below the floor rises until it rests on it', () => {
    expect(getBodyClearance(solvePose([POSE.supine, { hips: [0, -1, 0] }]))).toBeCloseTo(0, 2);
  });

  test('hips that are too high descend until the planted feet reach the floor', () => {
    const { bones } = solvePose([POSE.stand, POSE.feetWide, { hips: [0, 1.2, 0] }]);
    expect(getLandmark(bones, 'feet').position.y).toBeCloseTo(0, 2);
  });

  test('level puts a landmark at the requested height', () => {
    const { bones } = solvePose([POSE.highPlank, { level: ['shoulders', 0.3] }]);
    expect(getLandmark(bones, 'shoulders').position.y).toBeCloseTo(0.3, 2);
  });
});

describe('timelines', () => {
  test('a repetition returns through the frames by which it left', () => {
    const keys = solveFrames(createEntry().movement).map(getFrameKey);
    expect(keys.at(-5)).toBe(keys[5]);
  });

  test('a repetition of one pose is rejected', () => {
    expect(() => repeatPoses([POSE.stand])).toThrow('holdPose');
  });

  test('alternateSides mirrors the pose onto the other side', () => {
    const motion = alternateSides([[POSE.stand, { rightLeg: { flex: 90, bend: 90 } }]]);
    const [first, second] = solveStillFrames(createEntry({ motion }).movement);
    expect(second!.bones.leftFoot.position.y).toBeCloseTo(first!.bones.rightFoot.position.y);
  });
});

describe('checks', () => {
  test.each(Object.entries(POSE))('the library pose %s passes', (_name, pose) => {
    const entry = createEntry({ motion: holdPose([POSE.stand, pose]), isDynamic: true });
    expect(checkMovement(entry)).toEqual([]);
  });

  test.each<[string, Pose[]]>([
    ['below the floor', [POSE.highPlank, { arms: { at: [0.2, -0.1, 0.47] } }]],
    ['short of its target', [POSE.stand, { arms: { touch: 'ankle' } }]],
    ['knee bend', [POSE.stand, { rightLeg: { bend: 178 } }]],
    ['off balance', [POSE.stand, { hips: [0, 0.5, -0.5] }]],
    ['slides', [POSE.supine, { legs: { abduct: 40 } }]],
  ])('reports "%s"', (message, poses) => {
    expect(checkMovement(createEntry({ motion: repeatPoses(poses) })).join()).toContain(message);
  });

  test('a change of tempo is a duplicate clip', () => {
    const slow = createEntry({
      name: 'Slow squat',
      motion: repeatPoses([POSE.stand, POSE.squat], 5),
    });
    expect(findDuplicateClips([slow], [createEntry(), slow])).toEqual([
      'slow-squat: the clip nearly duplicates squat',
    ]);
  });

  test("an alias may not be another exercise's name", () => {
    const other = createEntry({ name: 'Air squat', aliases: ['squat'], steps: ['A.', 'B.', 'C.'] });
    const families = [{ name: 'lower/squats', entries: [createEntry(), other], errors: [] }];
    expect(findDuplicateTexts([other], families)).toEqual([
      'air-squat: name "squat" also belongs to squat in lower/squats',
    ]);
  });

  test('an entry with two steps is rejected', () => {
    expect(() => createEntry({ steps: ['Stand.', 'Sit.'] })).toThrow('steps');
  });
});

describe('media names', () => {
  const { animationUrl } = createEntry().exercise;

  test('a change of text keeps the name', () => {
    expect(createEntry({ levelNote: 'Go slowly.' }).exercise.animationUrl).toBe(animationUrl);
  });

  test('a change of pose changes the name', () => {
    const motion = repeatPoses([[POSE.stand, ARMS.prayer], POSE.squat]);
    expect(createEntry({ motion }).exercise.animationUrl).not.toBe(animationUrl);
  });
});

describe('rendering', { timeout: MESH_BUILD_TIMEOUT_MS }, () => {
  const presets = Object.entries<(...parameters: never[]) => ReturnType<typeof PROP.bench>>(PROP);
  const requiredArguments: Record<string, unknown[]> = {
    dumbbellAt: ['hips'],
    bandBetween: ['leftHand', 'rightHand'],
    foamRoller: ['hips'],
    block: ['leftHand'],
    crossBench: [0.5],
    box: [0.5],
    wall: [0.5],
    sideWall: [0.5],
    cable: [[0, 1, 1]],
    hipMachine: ['inside'],
  };
  const props = presets.map(([name, createProp]) => ({
    name,
    prop: createProp(...((requiredArguments[name] ?? []) as never[])),
  }));

  test('every kind of equipment has a prop', () => {
    expect(new Set(props.flatMap(({ prop }) => prop.equipment ?? []))).toEqual(
      new Set(EquipmentSchema.options),
    );
  });

  test('the figure and a barbell stay inside the image', () => {
    const pixels = renderLastPose({
      motion: holdPose([POSE.stand, ARMS.overhead]),
      props: [PROP.barbell()],
    });
    const opaqueCoordinates = Array.from({ length: IMAGE_SIZE ** 2 }, (_, i) => i)
      .filter((i) => pixels[i * CHANNEL_COUNT + 3] === 255)
      .flatMap((i) => [i % IMAGE_SIZE, Math.floor(i / IMAGE_SIZE)]);
    expect(opaqueCoordinates.length).toBeGreaterThan(500);
    expect(Math.min(...opaqueCoordinates)).toBeGreaterThan(1);
    expect(Math.max(...opaqueCoordinates)).toBeLessThan(IMAGE_SIZE - 2);
  });

  test('the target muscle changes the image', () => {
    expect(renderLastPose({ targetMuscles: ['calves'] })).not.toEqual(renderLastPose());
  });
});
