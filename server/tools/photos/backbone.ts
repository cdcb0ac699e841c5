import type { BackboneWeights } from './backboneWeights.ts';
import { DataType, type GraphBuilder } from './graphBuilder.ts';

const CHANNEL_MEANS = [0.485, 0.456, 0.406];
const CHANNEL_DEVIATIONS = [0.229, 0.224, 0.225];
const BATCH_NORM_EPSILON = 0.001;

/** Blocks 1 to 11 of MobileNetV3-Small. Channel counts and kernel sizes come from the weights. */
const BLOCK_COUNT = 11;
const STRIDED_BLOCKS = [1, 2, 4, 9];
const RESIDUAL_BLOCKS = [3, 5, 6, 8, 10, 11];
const LAST_RELU_BLOCK = 3;

/** A value of shape [batch, channelCount, height, width]. */
export interface FeatureMap {
  value: string;
  channelCount: number;
}

interface Block {
  number: number;
  depthwise: FeatureMap;
  output: FeatureMap;
}

interface Backbone {
  blocks: Block[];
  final: FeatureMap;
  /** Shape [batch, 3]: food, report, other. */
  sceneLogits: string;
}

interface Context {
  graph: GraphBuilder;
  weights: BackboneWeights;
}

/** Adds torchvision's MobileNetV3-Small. `pixels` is uint8 RGB of shape [batch, height, width, 3]. */
export function addBackbone(
  graph: GraphBuilder,
  weights: BackboneWeights,
  pixels: string,
): Backbone {
  const context = { graph, weights };
  const blocks: Block[] = [];

  const stem = addConvolution(context, 'features.0', addNormalization(graph, pixels), 2);
  let current = addActivation(graph, 'HardSwish', stem);
  for (let blockNumber = 1; blockNumber <= BLOCK_COUNT; blockNumber++) {
    const block = addBlock(context, blockNumber, current);
    blocks.push(block);
    current = block.output;
  }
  const final = addActivation(graph, 'HardSwish', addConvolution(context, 'features.12', current));

  const pooled = graph.addNode('Flatten', [graph.addNode('GlobalAveragePool', [final.value])]);
  const hidden = graph.addNode('HardSwish', [addLinear(context, 'classifier.0', pooled)]);
  return { blocks, final, sceneLogits: addLinear(context, 'classifier.3', hidden) };
}

function addNormalization(graph: GraphBuilder, pixels: string): FeatureMap {
  const addPixelScale = (values: number[]): string =>
    graph.addFloats(values.map((value) => value * 255));
  const floats = graph.addNode('Cast', [pixels], { to: DataType.FLOAT });
  const centered = graph.addNode('Sub', [floats, addPixelScale(CHANNEL_MEANS)]);
  const scaled = graph.addNode('Div', [centered, addPixelScale(CHANNEL_DEVIATIONS)]);
  return { value: graph.addNode('Transpose', [scaled], { perm: [0, 3, 1, 2] }), channelCount: 3 };
}

function addBlock(context: Context, blockNumber: number, input: FeatureMap): Block {
  const { graph, weights } = context;
  const activation = blockNumber <= LAST_RELU_BLOCK ? 'Relu' : 'HardSwish';
  const stride = STRIDED_BLOCKS.includes(blockNumber) ? 2 : 1;
  let layerIndex = 0;
  const getLayerName = (): string => `features.${blockNumber}.block.${layerIndex}`;

  let current = input;
  if (blockNumber > 1) {
    current = addActivation(graph, activation, addConvolution(context, getLayerName(), current));
    layerIndex++;
  }
  const filtered = addConvolution(context, getLayerName(), current, stride);
  const depthwise = addActivation(graph, activation, filtered);
  current = depthwise;
  layerIndex++;
  if (weights.has(`${getLayerName()}.fc1.weight`)) {
    current = addSqueezeExcitation(context, getLayerName(), current);
    layerIndex++;
  }
  const projected = addConvolution(context, getLayerName(), current);
  const value = RESIDUAL_BLOCKS.includes(blockNumber)
    ? graph.addNode('Add', [input.value, projected.value])
    : projected.value;
  return { number: blockNumber, depthwise, output: { ...projected, value } };
}

function addActivation(graph: GraphBuilder, opType: string, input: FeatureMap): FeatureMap {
  return { ...input, value: graph.addNode(opType, [input.value]) };
}

/** Adds a convolution and its batch normalization, which the runtime fuses when it loads. */
function addConvolution(context: Context, name: string, input: FeatureMap, stride = 1): FeatureMap {
  const kernelName = `${name}.0.weight`;
  const [channelCount = 0, groupSize = 0, kernelSize = 0] =
    context.weights.get(kernelName)?.dims ?? [];
  const padding = (kernelSize - 1) / 2;
  const convolved = context.graph.addNode('Conv', [input.value, addWeight(context, kernelName)], {
    strides: [stride, stride],
    pads: [padding, padding, padding, padding],
    group: input.channelCount / groupSize,
  });
  const statistics = ['weight', 'bias', 'running_mean', 'running_var'].map((parameter) =>
    addWeight(context, `${name}.1.${parameter}`),
  );
  const value = context.graph.addNode('BatchNormalization', [convolved, ...statistics], {
    epsilon: { float: BATCH_NORM_EPSILON },
  });
  return { value, channelCount };
}

function addSqueezeExcitation(context: Context, name: string, input: FeatureMap): FeatureMap {
  const { graph } = context;
  const pooled = graph.addNode('GlobalAveragePool', [input.value]);
  const squeezed = graph.addNode('Conv', [pooled, ...addWeightAndBias(context, `${name}.fc1`)]);
  const excited = graph.addNode('Conv', [
    graph.addNode('Relu', [squeezed]),
    ...addWeightAndBias(context, `${name}.fc2`),
  ]);
  const gate = graph.addNode('HardSigmoid', [excited], { alpha: { float: 1 / 6 } });
  return { ...input, value: graph.addNode('Mul', [input.value, gate]) };
}

function addLinear(context: Context, name: string, input: string): string {
  return context.graph.addNode('Gemm', [input, ...addWeightAndBias(context, name)], { transB: 1 });
}

function addWeightAndBias(context: Context, name: string): string[] {
  return [addWeight(context, `${name}.weight`), addWeight(context, `${name}.bias`)];
}

function addWeight({ graph, weights }: Context, name: string): string {
  const tensor = weights.get(name);
  if (!tensor) throw new Error(`The backbone weights have no tensor "${name}"`);
  const dataType = tensor.isFloat16 ? DataType.FLOAT16 : DataType.FLOAT;
  const stored = graph.addTensor(dataType, tensor.dims, tensor.data);
  return graph.addNode('Cast', [stored], { to: DataType.FLOAT });
}
