import type { FeatureGraph } from './featureGraph.ts';
import type { GraphBuilder } from './graphBuilder.ts';
import type { Matrix } from './matrix.ts';
import type { Standardization } from './standardization.ts';

/** Appends the fitted head to the feature graph and returns the ONNX file. */
export function serializeClassifier(
  { graph, features, finalChannelCount }: FeatureGraph,
  { means, scales }: Standardization,
  weights: Matrix,
): Uint8Array {
  const centered = graph.addNode('Sub', [features, graph.addFloats(means)]);
  const standardized = graph.addNode('Mul', [centered, graph.addFloats(scales)]);
  const logits = graph.addNode('MatMul', [
    addUnitVector(graph, standardized),
    graph.addFloats(weights.data, [weights.rowCount, weights.columnCount]),
  ]);
  graph.addOutput('logits', logits);

  // The final layer describes appearance and the logits describe the kind of food.
  const [start, end, axis] = [0, finalChannelCount, 1].map((value) => graph.addIntegers([value]));
  const appearance = graph.addNode('Slice', [standardized, start!, end!, axis!]);
  const parts = [appearance, logits].map((part) => addUnitVector(graph, part));
  graph.addOutput('embedding', graph.addNode('Concat', parts, { axis: 1 }));
  return graph.serialize();
}

function addUnitVector(graph: GraphBuilder, vector: string): string {
  return graph.addNode('Div', [vector, graph.addNode('ReduceL2', [vector])]);
}
