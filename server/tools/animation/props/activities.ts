import {
  createBall,
  createBox,
  createDisc,
  createPipe,
  createTube,
  type Prop,
  type Shape,
} from './shapes.ts';

const WATER_LEVEL_M = 0.72;

function createPool(): Prop {
  return {
    equipment: 'pool',
    isSupport: true,
    // A cutaway of the water behind the swimmer, under a lane rope.
    shapes: [
      createBox([0.8, WATER_LEVEL_M / 2, -0.1], [0.02, WATER_LEVEL_M, 2.5], 'blue'),
      ...Array.from({ length: 21 }, (_, index) =>
        createBall([0.78, WATER_LEVEL_M, -1.3 + index * 0.12], 0.045, index % 2 ? 'amber' : 'wall'),
      ),
    ],
  };
}

function createBicycle(): Prop {
  return {
    equipment: 'bicycle',
    isSupport: true,
    heldBy: ['left', 'right'],
    shapes: [
      ...[-0.3, 0.8].map((z): Shape => ({
        kind: 'ring',
        from: [0, 0.02, z],
        to: [0, 0.68, z],
        radius: 0.33,
        thickness: 0.022,
        across: [0, 0, 1],
        color: 'dark',
      })),
      ...createPipe(
        [
          [0, 0.78, -0.03],
          [0, 0.35, -0.3],
          [0, 0.3, 0.14],
          [0, 0.88, 0.6],
          [0, 0.78, -0.03],
        ],
        0.018,
        'teal',
      ),
      createTube([0, 0.3, 0.14], [0, 0.87, -0.06], 0.018, 'teal'),
      createTube([0, 0.35, 0.8], [0, 1.05, 0.54], 0.018, 'teal'),
      createBox([0, 0.88, -0.06], [0.14, 0.04, 0.24], 'dark'),
      createDisc([0, 1.05, 0.54], 0.015, 0.56, 'dark'),
      createDisc([0, 0.3, 0.14], 0.08, 0.02),
      createTube([0.06, 0.3, 0.14], 'leftFoot', 0.012, 'steel'),
      createTube([-0.06, 0.3, 0.14], 'rightFoot', 0.012, 'steel'),
    ],
  };
}

function createHulaHoop(): Prop {
  return {
    equipment: 'hula_hoop',
    shapes: [
      {
        kind: 'ring',
        from: { on: 'waist', offset: [-0.45, 0, 0] },
        to: { on: 'waist', offset: [0.45, 0, 0] },
        radius: 0.45,
        thickness: 0.016,
        across: [0, 0, 1],
        color: 'pink',
      },
    ],
  };
}

function createStairs(riseM = 0.17, depthM = 0.28): Prop {
  return {
    equipment: 'stairs',
    isSupport: true,
    shapes: [1, 2, 3, 4].map((step) =>
      createBox([0, (step * riseM) / 2, step * depthM], [0.8, step * riseM, depthM], 'wood'),
    ),
  };
}

export const ACTIVITY_PROPS = {
  pool: createPool,
  bicycle: createBicycle,
  hulaHoop: createHulaHoop,
  stairs: createStairs,
};
