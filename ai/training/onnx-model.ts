import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import {
  AttributeProto_AttributeType as AttributeType,
  TensorProto_DataType as DataType,
  ModelProtoSchema,
} from 'onnx-buf';

export interface GraphNode {
  operator: string;
  inputs: string[];
  output: string;
  integers?: Record<string, number>;
  floats?: Record<string, number>;
}

export interface Graph {
  /** The element type of each input. Shapes are dynamic. */
  inputs: Record<string, DataType>;
  /** Names of float tensors. */
  outputs: string[];
  constants?: Record<string, { shape: number[]; values: Float32Array | Int8Array }>;
  nodes: GraphNode[];
}

export { DataType };

const IR_VERSION = 8n;
const OPSET_VERSION = 17n;

export function encodeOnnxModel({ inputs, outputs, constants = {}, nodes }: Graph): Uint8Array {
  const model = create(ModelProtoSchema, {
    irVersion: IR_VERSION,
    opsetImport: [{ version: OPSET_VERSION }],
    graph: {
      name: 'main',
      input: Object.entries(inputs).map(([name, type]) => describeTensor(name, type)),
      output: outputs.map((name) => describeTensor(name, DataType.FLOAT)),
      initializer: Object.entries(constants).map(([name, { shape, values }]) => ({
        name,
        dims: shape.map(BigInt),
        dataType: values instanceof Int8Array ? DataType.INT8 : DataType.FLOAT,
        rawData: new Uint8Array(values.slice().buffer),
      })),
      node: nodes.map(describeNode),
    },
  });
  return toBinary(ModelProtoSchema, model);
}

/** Returns the bytes of each constant of a result of `encodeOnnxModel`, by name. */
export function decodeOnnxConstants(model: Uint8Array): Record<string, ArrayBuffer> {
  const tensors = fromBinary(ModelProtoSchema, model).graph?.initializer ?? [];
  return Object.fromEntries(
    tensors.map(({ name, rawData }) => [name, new Uint8Array(rawData).buffer]),
  );
}

function describeTensor(name: string, elemType: DataType) {
  return { name, type: { value: { case: 'tensorType', value: { elemType } } } } as const;
}

function describeNode({ operator, inputs, output, integers = {}, floats = {} }: GraphNode) {
  return {
    opType: operator,
    input: inputs,
    output: [output],
    attribute: [
      ...Object.entries(integers).map(([name, value]) => ({
        name,
        type: AttributeType.INT,
        i: BigInt(value),
      })),
      ...Object.entries(floats).map(([name, f]) => ({ name, type: AttributeType.FLOAT, f })),
    ],
  };
}
