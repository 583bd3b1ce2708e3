import { createHash } from 'node:crypto';

import type { CutoutEdit } from '#contract';
import type { Embedding } from '#models';

import { boundsOf, maskAbove, wholeOf, type Box } from '../../pixels/plane';
import type { Raster, StoredPhoto } from '../../types';
import { embed, gridOf, readPart } from '../view';
import { Canvas, type Change } from './canvas';
import { unpackState, type EditState } from './state';
import { tappedPart } from './tap';

const PREVIEW_SIDE = 1024;
const EARLIER_TAPS = 2;

type Tap = Extract<CutoutEdit, { type: 'tap' }>;

/** The edits before one, and what they changed. */
interface Earlier {
  edits: CutoutEdit[];
  changes: Change[];
}

/** Turns one photo's edits into changes, and remembers them, so that a new tap costs only itself. */
export class Editor {
  private static latest?: { key: string; editor: Editor };

  private wholeEmbedding?: Promise<Embedding>;
  private history: { edit: string; change: Change | null }[] = [];

  private constructor(
    private readonly photo: StoredPhoto,
    readonly state: EditState,
    readonly overview: Raster,
  ) {}

  static async open(photo: StoredPhoto, editState: Buffer): Promise<Editor> {
    const key = createHash('sha256').update(editState).update(photo.jpeg).digest('hex');
    if (Editor.latest?.key === key) return Editor.latest.editor;
    const overview = await readPart(photo.jpeg, photo, wholeOf(photo), PREVIEW_SIDE);
    const editor = new Editor(photo, unpackState(editState), overview);
    Editor.latest = { key, editor };
    return editor;
  }

  async changesFor(edits: CutoutEdit[]): Promise<Change[]> {
    const changes: Change[] = [];
    const history = [];
    let known = this.history;
    for (const [step, edit] of edits.entries()) {
      const text = JSON.stringify(edit);
      if (known[step]?.edit !== text) known = [];
      const earlier = { edits: edits.slice(0, step), changes };
      const change = known[step] ? known[step].change : await this.changeOf(edit, earlier);
      history.push({ edit: text, change });
      if (change) changes.push(change);
    }
    this.history = history;
    return changes;
  }

  private async changeOf(edit: CutoutEdit, earlier: Earlier): Promise<Change | null> {
    const { width, height } = this.photo;
    if (edit.type === 'brush') {
      const path = edit.path.map(({ x, y }) => ({ x: x * width, y: y * height }));
      return { keep: edit.keep, radius: edit.radius * Math.max(width, height), path };
    }

    const { frame, embedding } = this.state;
    const close = embedding && (await this.tap(edit, frame, embedding, earlier));
    if (close && !(edit.keep && this.runsOff(close))) return close;
    const mayLieBeyond = edit.keep || earlier.changes.some(({ keep }) => keep);
    if (embedding && !mayLieBeyond) return null;
    this.wholeEmbedding ??= embed(this.overview, 'quick');
    return this.tap(edit, wholeOf(this.photo), await this.wholeEmbedding, earlier);
  }

  private async tap({ at, keep }: Tap, frame: Box, embedding: Embedding, earlier: Earlier) {
    const inFrame = (inPhoto: Tap['at']) => {
      const x = (inPhoto.x * this.photo.width - frame.left) / frame.width;
      const y = (inPhoto.y * this.photo.height - frame.top) / frame.height;
      return Math.min(x, y) < 0 || Math.max(x, y) > 1 ? [] : [{ x, y }];
    };
    const [place] = inFrame(at);
    if (!place) return null;
    // A removal that may have been taken back must not widen this one.
    const since = keep ? 0 : earlier.edits.findLastIndex((edit) => edit.keep) + 1;
    const removals = earlier.edits
      .slice(since)
      .flatMap((edit) => (edit.type === 'tap' && !edit.keep ? inFrame(edit.at) : []))
      .slice(-EARLIER_TAPS);

    const canvas = new Canvas(frame, gridOf(embedding), this.state);
    for (const change of earlier.changes) canvas.apply(change);
    const kept = maskAbove(canvas.alpha, 0.5);
    const part = await tappedPart(embedding, { place, keep, kept, earlier: removals });
    return part ? { keep, frame, part } : null;
  }

  /** Whether a tapped part goes on beyond the frame that the stored embedding covers. */
  private runsOff({ frame, part }: Extract<Change, { part: unknown }>): boolean {
    const cells = boundsOf(part);
    if (!cells) return false;
    return (
      (cells.left <= 1 && frame.left > 0) ||
      (cells.top <= 1 && frame.top > 0) ||
      (cells.left + cells.width >= part.width - 1 && frame.left + frame.width < this.photo.width) ||
      (cells.top + cells.height >= part.height - 1 && frame.top + frame.height < this.photo.height)
    );
  }
}
