import { basename } from 'node:path';

import {
  attribute,
  elementTypes,
  encodeModel,
  EXTERNAL_DATA,
  valueInfo,
  type AttributeValue,
  type Dimensions,
  type ElementType,
} from './proto';
import type { StoredTensor, Weights } from './safetensors';

/** The name of a tensor in a graph. An empty one skips an optional input. */
export type Value = string;

type Attributes = Record<string, AttributeValue>;

/**
 * Builds an ONNX graph that holds no weights: each one points at its place in the publisher's own
 * safetensors file, so nothing has to be converted or hosted.
 */
export class Graph {
  private readonly nodes: object[] = [];
  private readonly initializers = new Map<Value, object>();
  private readonly inputs: object[] = [];
  private readonly outputs: object[] = [];

  constructor(readonly weights?: Weights) {}

  input(name: string, dimensions: Dimensions, type: ElementType = 'F32'): Value {
    this.inputs.push(valueInfo(name, type, dimensions));
    return name;
  }

  output(name: string, value: Value, type: ElementType = 'F32'): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.outputs.push(valueInfo(name, type));
  }

  /** The runtime's own operators are written `com.microsoft:Name`. */
  op(type: string, inputs: Value[], attributes: Attributes = {}): Value {
    return this.opWithOutputs(1, type, inputs, attributes)[0];
  }

  opWithOutputs(count: number, type: string, input: Value[], attributes: Attributes = {}): Value[] {
    const [opType, domain = ''] = type.split(':').reverse();
    const output = Array.from({ length: count }, (_, at) => `${opType}${this.nodes.length}.${at}`);
    this.nodes.push({
      opType,
      domain,
      input,
      output,
      attribute: Object.entries(attributes).map(([name, value]) => attribute(name, value)),
    });
    return output;
  }

  /** A 64-bit integer scalar or vector. */
  ints(values: number | number[]): Value {
    return this.constant('I64', values, BigInt64Array.from([values].flat(), BigInt));
  }

  floats(values: number | number[]): Value {
    return this.constant('F32', values, Float32Array.from([values].flat()));
  }

  has(name: string): boolean {
    return this.weights?.tensors.has(name) ?? false;
  }

  shapeOf(name: string): number[] {
    return this.stored(name).shape;
  }

  /** Names the equal parts of a layer's outputs as layers of their own, with no copy. */
  splitLayer(name: string, count: number): string[] {
    return Array.from({ length: count }, (_, part) => {
      for (const kind of ['weight', 'bias']) {
        const whole = this.stored(`${name}.${kind}`);
        const [rows, ...rest] = whole.shape;
        const length = whole.length / count;
        this.weights?.tensors.set(`${name}.${part}.${kind}`, {
          ...whole,
          shape: [rows / count, ...rest],
          offset: whole.offset + part * length,
          length,
        });
      }
      return `${name}.${part}`;
    });
  }

  /** A weight in the type that it was saved in. */
  rawWeight(name: string): Value {
    const { dtype, shape, offset, length } = this.stored(name);
    const place = { location: basename(this.weights?.path ?? ''), offset, length };
    this.initializers.set(name, {
      name,
      dims: shape,
      dataType: elementTypes[dtype],
      dataLocation: EXTERNAL_DATA,
      externalData: Object.entries(place).map(([key, value]) => ({ key, value: String(value) })),
    });
    return name;
  }

  /** A weight as 32-bit floats. The runtime does the cast once, when it loads the graph. */
  weight(name: string): Value {
    const raw = this.rawWeight(name);
    return this.stored(name).dtype === 'F32' ? raw : this.cast(raw, 'F32');
  }

  cast(x: Value, to: ElementType): Value {
    return this.op('Cast', [x], { to: elementTypes[to] });
  }

  add(a: Value, b: Value): Value {
    return this.op('Add', [a, b]);
  }

  mul(a: Value, b: Value): Value {
    return this.op('Mul', [a, b]);
  }

  matMul(a: Value, b: Value): Value {
    return this.op('MatMul', [a, b]);
  }

  /** In `shape`, 0 keeps a dimension and -1 takes what is left. */
  reshape(x: Value, shape: number[]): Value {
    return this.op('Reshape', [x, this.ints(shape)]);
  }

  transpose(x: Value, perm: number[]): Value {
    return this.op('Transpose', [x], { perm });
  }

  concat(parts: Value[], axis: number): Value {
    return this.op('Concat', parts, { axis });
  }

  /** Leave out `end` for the rest of the axis. */
  slice(x: Value, axis: number, start: number, end = Number.MAX_SAFE_INTEGER): Value {
    return this.op('Slice', [x, this.ints([start]), this.ints([end]), this.ints([axis])]);
  }

  encode(): Uint8Array {
    return encodeModel({
      name: 'graph',
      node: this.nodes,
      initializer: [...this.initializers.values()],
      input: this.inputs,
      output: this.outputs,
    });
  }

  private stored(name: string): StoredTensor {
    const tensor = this.weights?.tensors.get(name);
    if (!tensor) throw new Error(`The weights have no tensor named ${name}.`);
    return tensor;
  }

  private constant(type: ElementType, values: number | number[], data: ArrayBufferView): Value {
    const name = `${type}${JSON.stringify(values)}`;
    this.initializers.set(name, {
      name,
      dims: Array.isArray(values) ? [values.length] : [],
      dataType: elementTypes[type],
      rawData: new Uint8Array(data.buffer),
    });
    return name;
  }
}
