import { sumBy } from 'es-toolkit';

import { INPUT_NAME } from '../../src/features/photos/recognition/session.ts';
import { addBackbone, type FeatureMap } from './backbone.ts';
import type { BackboneWeights } from './backboneWeights.ts';
import { DataType, GraphBuilder } from './graphBuilder.ts';

const SQUARE_ROOT_ITERATIONS = 2;
const FIRST_POOLED_BLOCK = 2;

/** Consecutive features that share one `weight`: their total variance after standardization. */
export interface FeatureGroup {
  length: number;
  weight: number;
}

export interface FeatureGraph {
  graph: GraphBuilder;
  /** Shape [1, total length of `groups`]. It starts with the channel means of the final layer. */
  features: string;
  groups: FeatureGroup[];
  finalChannelCount: number;
}

interface Statistic {
  value: string;
  length: number;
}

/**
 * Builds the frozen part of the model: the backbone, and first- and second-order statistics of its
 * feature maps. Channel products describe texture, which separates dishes of the same colour.
 */
export function createFeatureGraph(weights: BackboneWeights): FeatureGraph {
  const graph = new GraphBuilder();
  const pixels = graph.addInput(INPUT_NAME, DataType.UINT8, ['batch', 'height', 'width', 'rgb']);
  const { blocks, final, sceneLogits } = addBackbone(graph, weights, pixels);
  graph.addOutput('sceneLogits', sceneLogits);

  const addBlockMoments = (blockNumbers: number[]): Statistic[] =>
    blocks
      .filter(({ number }) => blockNumbers.includes(number))
      .map(({ output }) => addSecondMoments(graph, output));
  const pooledMaps = blocks
    .filter(({ number }) => number >= FIRST_POOLED_BLOCK)
    .flatMap(({ depthwise, output }) => [depthwise, output]);
  const groups = [
    { weight: 1, statistics: [final, ...pooledMaps].map((map) => addChannelMeans(graph, map)) },
    { weight: 2.5, statistics: addBlockMoments([9, 11]) },
    { weight: 1, statistics: addBlockMoments([3, 4, 6, 7, 8]) },
  ];

  const values = groups.flatMap(({ statistics }) => statistics.map(({ value }) => value));
  return {
    graph,
    features: graph.addNode('Concat', values, { axis: 1 }),
    groups: groups.map(({ weight, statistics }) => ({
      weight,
      length: sumBy(statistics, ({ length }) => length),
    })),
    finalChannelCount: final.channelCount,
  };
}

/** The signed square root of each channel's mean. */
function addChannelMeans(graph: GraphBuilder, map: FeatureMap): Statistic {
  const means = graph.addNode('Flatten', [graph.addNode('GlobalAveragePool', [map.value])]);
  const roots = graph.addNode('Sqrt', [graph.addNode('Abs', [means])]);
  const value = graph.addNode('Mul', [graph.addNode('Sign', [means]), roots]);
  return { value, length: map.channelCount };
}

/** The upper triangle of the approximate square root of the channels' second-moment matrix. */
function addSecondMoments(graph: GraphBuilder, { value, channelCount }: FeatureMap): Statistic {
  const rows = graph.addNode('Reshape', [value, graph.addIntegers([channelCount, -1])]);
  const moments = graph.addNode('Gemm', [rows, rows], { transB: 1 });
  const trace = graph.addNode('ReduceSumSquare', [rows]);
  const root = addMatrixSquareRoot(graph, graph.addNode('Div', [moments, trace]), channelCount);

  const indices = Array.from({ length: channelCount ** 2 }, (_, index) => index).filter(
    (index) => index % channelCount >= Math.floor(index / channelCount),
  );
  const flattened = graph.addNode('Flatten', [root], { axis: 0 });
  return {
    value: graph.addNode('Gather', [flattened, graph.addIntegers(indices)], { axis: 1 }),
    length: indices.length,
  };
}

/** Newton-Schulz iteration. `matrix` must be positive semidefinite with a trace of 1. */
function addMatrixSquareRoot(graph: GraphBuilder, matrix: string, size: number): string {
  const diagonal = Array.from({ length: size ** 2 }, (_, index) =>
    Number(index % (size + 1) === 0),
  );
  const identity = graph.addFloats(diagonal, [size, size]);
  let root = matrix;
  let inverseRoot = identity;
  for (let iteration = 0; iteration < SQUARE_ROOT_ITERATIONS; iteration++) {
    const step = graph.addNode('Gemm', [inverseRoot, root, identity], {
      alpha: { float: -0.5 },
      beta: { float: 1.5 },
    });
    root = graph.addNode('MatMul', [root, step]);
    inverseRoot = graph.addNode('MatMul', [step, inverseRoot]);
  }
  return root;
}
