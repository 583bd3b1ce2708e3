import { Tensor, type InferenceSession } from 'onnxruntime-node';

import { HEAD_WIDTH, type DecoderShape } from './decoder';

/** The id that holds a place for one of the picture's tokens. */
const PICTURE_ID = 49_190;
const HIDDEN = -1e9;

/** A token, which sees only its ancestors. */
export interface TokenNode {
  id: number;
  parent?: TokenNode;
  /** Its row in the attention cache. */
  row: number;
  depth: number;
  children: Map<number, TokenNode>;
  /** The log-probability of each id coming next, once `predict` has been asked for it. */
  next?: Float32Array;
}

function ints(values: number[], dimensions = [values.length]): Tensor {
  return new Tensor('int32', Int32Array.from(values), dimensions);
}

/**
 * Every text that has been tried about one picture, with common beginnings stored once. Reading the
 * weights from memory costs more than the arithmetic, so all new branches share each run.
 */
export class TokenTree {
  private readonly roots = new Map<number, TokenNode>();
  private pending: TokenNode[] = [];
  private rows = 0;
  private cache: Record<string, Tensor>;

  constructor(
    private readonly decoder: InferenceSession,
    private readonly shape: DecoderShape,
    private readonly picture: Tensor,
  ) {
    const empty = new Tensor('float32', [], [1, shape.keyHeads, 0, HEAD_WIDTH]);
    const names = decoder.inputNames.filter((name) => decoder.outputNames.includes(`next.${name}`));
    this.cache = Object.fromEntries(names.map((name) => [name, empty]));
  }

  /** Adds `ids` after `parent`, and gives the last one's node. Nothing runs until `predict`. */
  grow([id, ...rest]: number[], parent?: TokenNode): TokenNode {
    const siblings = parent?.children ?? this.roots;
    let node = siblings.get(id);
    if (!node) {
      node = {
        id,
        parent,
        row: this.rows++,
        depth: parent ? parent.depth + 1 : 0,
        children: new Map(),
      };
      siblings.set(id, node);
      this.pending.push(node);
    }
    return rest.length > 0 ? this.grow(rest, node) : node;
  }

  /** What may follow each of `nodes`. A node must be asked about in the run that first takes it. */
  async predict(nodes: TokenNode[]): Promise<Float32Array[]> {
    const wanted = [...new Set(nodes)].filter((node) => !node.next);
    if (wanted.length > 0) await this.run(wanted);
    return nodes.map((node) => node.next!);
  }

  private async run(wanted: TokenNode[]): Promise<void> {
    const { pending, rows, picture } = this;
    const mask = new Float32Array(pending.length * rows).fill(HIDDEN);
    pending.forEach((token, at) => {
      for (let seen: TokenNode | undefined = token; seen; seen = seen.parent)
        mask[at * rows + seen.row] = 0;
    });
    let pictureRow = 0;
    const outputs = await this.decoder.run({
      ids: ints(pending.map(({ id }) => id)),
      picture,
      order: ints(
        pending.map(({ id }, at) => (id === PICTURE_ID ? pictureRow++ : picture.dims[0] + at)),
        [1, pending.length],
      ),
      positions: ints(
        pending.map(({ depth }) => depth),
        [1, pending.length],
      ),
      mask: new Tensor('float32', mask, [1, 1, pending.length, rows]),
      lastRow: ints([rows - 1]),
      rows: ints([rows]),
      wanted: ints(wanted.map((node) => node.row - pending[0].row)),
      ...this.cache,
    });
    this.pending = [];
    for (const name of Object.keys(this.cache)) this.cache[name] = outputs[`next.${name}`];
    const { vocabulary } = this.shape;
    const table = outputs.logProbabilities.data as Float32Array;
    wanted.forEach(
      (node, at) => (node.next = table.subarray(at * vocabulary, (at + 1) * vocabulary)),
    );
  }
}
