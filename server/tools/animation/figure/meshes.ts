import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { Vector3, type Vector3Tuple } from 'three';

import type { Mesh } from '../geometry/mesh.ts';
import { extractMesh, type SamplingGrid } from '../geometry/surfaceNets.ts';
import { writeFileAtomically } from '../output/atomicWrite.ts';
import { CACHE_DIRECTORY, RENDERER_DIRECTORY } from '../paths.ts';
import { sampleArms, sampleBody } from './bodyFields.ts';
import { sampleFoot } from './footField.ts';
import { createHandField, type HandShape } from './handField.ts';
import { sampleHead } from './headField.ts';
import { sampleShoe } from './shoeField.ts';
import { bindMesh, getArmInfluences, getBodyInfluences, type SkinnedMesh } from './skinWeights.ts';

export interface Meshes {
  body: SkinnedMesh;
  arms: SkinnedMesh;
  head: Mesh;
  hands: Record<HandShape, Mesh>;
  shoe: Mesh;
  foot: Mesh;
}

function createGrid(min: Vector3Tuple, max: Vector3Tuple, cellSize: number): SamplingGrid {
  return { min: new Vector3(...min), max: new Vector3(...max), cellSize };
}

const GRIDS_M = {
  body: createGrid([-0.3055, 0.03, -0.16], [0.31, 1.63, 0.16], 0.013),
  arms: createGrid([-0.66, 1.03, -0.085], [0.66, 1.46, 0.06], 0.011),
  head: createGrid([-0.1, -0.07, -0.11], [0.1, 0.18, 0.13], 0.006),
  hand: createGrid([-0.05, -0.19, -0.03], [0.08, 0.04, 0.08], 0.006),
  foot: createGrid([-0.06, -0.09, -0.08], [0.06, 0.03, 0.21], 0.007),
};

function buildMeshes(): Meshes {
  return {
    body: bindMesh(extractMesh(sampleBody, GRIDS_M.body), getBodyInfluences),
    arms: bindMesh(extractMesh(sampleArms, GRIDS_M.arms), getArmInfluences),
    head: extractMesh(sampleHead, GRIDS_M.head),
    hands: {
      flat: extractMesh(createHandField('flat'), GRIDS_M.hand),
      open: extractMesh(createHandField('open'), GRIDS_M.hand),
      grip: extractMesh(createHandField('grip'), GRIDS_M.hand),
    },
    shoe: extractMesh(sampleShoe, GRIDS_M.foot),
    foot: extractMesh(sampleFoot, GRIDS_M.foot),
  };
}

function hashMeshSources(): string {
  const hash = createHash('sha256').update(process.version);
  for (const name of ['figure', 'geometry', 'math']) {
    const directory = join(RENDERER_DIRECTORY, name);
    for (const file of readdirSync(directory)) hash.update(readFileSync(join(directory, file)));
  }
  return hash.digest('hex').slice(0, 12);
}

/** Returns the bind-pose meshes, which are cached on disk until their source changes. */
export function loadMeshes(): Meshes {
  const cachePath = join(CACHE_DIRECTORY, `meshes.${hashMeshSources()}.bin`);
  if (existsSync(cachePath)) return deserialize(readFileSync(cachePath));
  const meshes = buildMeshes();
  writeFileAtomically(cachePath, serialize(meshes));
  return meshes;
}
