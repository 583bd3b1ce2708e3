import { maskAbove, maskOf, sumOf, quantile, meanOf, type Plane } from '../../pixels/plane';
import { distanceTo, regionsOf } from '../../pixels/regions';
import { boxBlur } from '../../pixels/resample';
import { stretch } from '../view';

export async function judge(picture, tracing, logits, finding) {
  if (!(globalThis as any).T?.log) return 'sound';
  const mask = maskAbove(logits, 0);
  const area = sumOf(mask);
  const { width, height } = mask;
  const { data } = await stretch(picture, mask);
  const steps: number[] = [];
  const all: number[] = [];
  const diff = (a, b) =>
    Math.max(...[0, 1, 2].map((k) => Math.abs(data[a * 3 + k] - data[b * 3 + k])));
  for (let y = 2; y < height - 2; y++)
    for (let x = 2; x < width - 2; x++) {
      const at = y * width + x;
      for (const s of [1, width]) {
        const d = () => Math.max(diff(at - s, at + s), diff(at, at + 2 * s));
        if (mask.data[at] !== mask.data[at + s]) steps.push(d());
        else if (at % 13 === 0 && !mask.data[at]) all.push(d());
      }
    }
  const unsure = sumOf(maskOf(mask, (at) => Math.abs(logits.data[at]) < 1));
  const likely = maskAbove(tracing.belief, 0.6);
  const traced = maskAbove(tracing.logits, 0);
  const missed = sumOf(maskOf(mask, (at) => likely.data[at] && !traced.data[at])) / area;
  const extra = sumOf(maskOf(mask, (at) => tracing.belief.data[at] < 0.3 && mask.data[at])) / area;
  const dull =
    sumOf(maskOf(mask, (at) => tracing.prominence.data[at] < 0.65 && mask.data[at])) / area;
  const parts = regionsOf(mask).filter((r) => r.pixels.length > 0.03 * area).length;
  const f = (v) => v.toFixed(2);
  (globalThis as any).V =
    `step ${quantile(Float32Array.from(steps), 0.5)}/${quantile(Float32Array.from(all), 0.5)} uns ${f(unsure / steps.length)} mis ${f(missed)} ext ${f(extra)} dull ${f(dull)} rem ${f(1 - area / sumOf(traced))} n${parts} w${+finding.isWeak} a${f(meanOf(mask))} L${f(
      quantile(
        logits.data.filter((v) => v > 0),
        0.5,
      ),
    )} G${f(
      quantile(
        tracing.ground.data.filter((v, at) => !mask.data[at]),
        0.5,
      ),
    )}`;
  return 'sound';
}
