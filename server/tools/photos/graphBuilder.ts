import onnxProto from 'onnx-proto';

const { onnx } = onnxProto;
const { AttributeType } = onnx.AttributeProto;
export const { DataType } = onnx.TensorProto;

const IR_VERSION = 8;
const OPSET_VERSION = 17;

/** A number is an integer attribute, and an array a list of integers. */
type Attributes = Record<string, number | number[] | { float: number }>;

/** Builds an ONNX graph. A value is identified by the name that the `add` methods return. */
export class GraphBuilder {
  private readonly nodes: onnxProto.onnx.INodeProto[] = [];
  private readonly initializers: onnxProto.onnx.ITensorProto[] = [];
  private readonly inputs: onnxProto.onnx.IValueInfoProto[] = [];
  private readonly outputs: onnxProto.onnx.IValueInfoProto[] = [];

  addInput(name: string, elemType: number, dimensionNames: string[]): string {
    const shape = { dim: dimensionNames.map((dimParam) => ({ dimParam })) };
    this.inputs.push({ name, type: { tensorType: { elemType, shape } } });
    return name;
  }

  addOutput(name: string, value: string): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.outputs.push({ name, type: { tensorType: { elemType: DataType.FLOAT } } });
  }

  addNode(opType: string, input: string[], attributes: Attributes = {}): string {
    const name = `${opType}_${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(([key, value]) => createAttribute(key, value));
    this.nodes.push({ opType, input, output: [name], attribute });
    return name;
  }

  addTensor(dataType: number, dims: number[], data: ArrayBufferView): string {
    const name = `constant_${this.initializers.length}`;
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    this.initializers.push({ name, dataType, dims, rawData });
    return name;
  }

  addFloats(values: ArrayLike<number>, dims: number[] = [values.length]): string {
    return this.addTensor(DataType.FLOAT, dims, Float32Array.from(values));
  }

  addIntegers(values: number[]): string {
    return this.addTensor(DataType.INT64, [values.length], BigInt64Array.from(values, BigInt));
  }

  serialize(): Uint8Array {
    return onnx.ModelProto.encode({
      irVersion: IR_VERSION,
      opsetImport: [{ version: OPSET_VERSION }],
      graph: {
        name: 'ritu',
        node: this.nodes,
        initializer: this.initializers,
        input: this.inputs,
        output: this.outputs,
      },
    }).finish();
  }
}

function createAttribute(name: string, value: Attributes[string]): onnxProto.onnx.IAttributeProto {
  if (typeof value === 'number') return { name, type: AttributeType.INT, i: value };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  return { name, type: AttributeType.FLOAT, f: value.float };
}
