import protobuf from 'protobufjs';

/** The fields of onnx.proto that a graph here uses, under their own numbers. */
const SCHEMA = `
  syntax = "proto2";
  message Entry { optional string key = 1; optional string value = 2; }
  message Tensor {
    repeated int64 dims = 1; optional int32 dataType = 2; optional string name = 8;
    optional bytes rawData = 9; repeated Entry externalData = 13; optional int32 dataLocation = 14;
  }
  message Attribute {
    optional string name = 1; optional float f = 2; optional int64 i = 3; optional bytes s = 4;
    repeated int64 ints = 8; optional int32 type = 20;
  }
  message Node {
    repeated string input = 1; repeated string output = 2; optional string opType = 4;
    repeated Attribute attribute = 5; optional string domain = 7;
  }
  message Dimension { optional int64 dimValue = 1; optional string dimParam = 2; }
  message Shape { repeated Dimension dim = 1; }
  message TensorType { optional int32 elemType = 1; optional Shape shape = 2; }
  message Type { optional TensorType tensorType = 1; }
  message ValueInfo { optional string name = 1; optional Type type = 2; }
  message Graph {
    repeated Node node = 1; optional string name = 2; repeated Tensor initializer = 5;
    repeated ValueInfo input = 11; repeated ValueInfo output = 12;
  }
  message OperatorSet { optional string domain = 1; optional int64 version = 2; }
  message Model {
    optional int64 irVersion = 1; optional Graph graph = 7; repeated OperatorSet opsetImport = 8;
  }`;

const IR_VERSION = 9;
const OPERATOR_SETS = [
  { domain: '', version: 20 },
  { domain: 'com.microsoft', version: 1 },
];

export const elementTypes = { F32: 1, U8: 2, I8: 3, I32: 6, I64: 7, F16: 10, BF16: 16 };
export type ElementType = keyof typeof elementTypes;

export const EXTERNAL_DATA = 1;

/** A plain number is an integer to ONNX; a real one is written `{ float: 1e-6 }`. */
export type AttributeValue = number | number[] | string | { float: number };

export function attribute(name: string, value: AttributeValue): object {
  if (typeof value === 'number') return { name, type: 2, i: value };
  if (typeof value === 'string') return { name, type: 3, s: Buffer.from(value) };
  if (Array.isArray(value)) return { name, type: 7, ints: value };
  return { name, type: 1, f: value.float };
}

/** A named dimension may change from run to run. */
export type Dimensions = (number | string)[];

export function valueInfo(name: string, type: ElementType, dimensions?: Dimensions): object {
  const shape = dimensions && {
    dim: dimensions.map((size) =>
      typeof size === 'number' ? { dimValue: size } : { dimParam: size },
    ),
  };
  return { name, type: { tensorType: { elemType: elementTypes[type], shape } } };
}

export function encodeModel(graph: object): Uint8Array {
  const model = protobuf.parse(SCHEMA).root.lookupType('Model');
  return model.encode({ irVersion: IR_VERSION, graph, opsetImport: OPERATOR_SETS }).finish();
}
