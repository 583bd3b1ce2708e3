import sharp from 'sharp';

import { mix, filmSizes } from '#contract';

import { openRaster, readRaster } from '../pixels/raster';
import type { Provenance } from '../provenance';
import type { Raster } from '../types';
import { type Camera, easeInOut, stillCamera } from './camera';
import { type Film, makeFilm } from './film';
import { type FilmSource, flatten, layerSizeFor, layersOf, overlayOf } from './layers';
import { toVideoPicture } from './planes';
import { shoot } from './shoot';

const GUTTER = 16;
/** The share of each stop that is spent travelling to the next. */
const TRAVEL = 0.36;
/** Below this zoom the full mosaic has too many pixels to sample without shimmer. */
const HALF_SIZE_ZOOM = 1.5;

/** The camera visits the four tiles in reading order, then pulls back to show them together. */
const STOPS = [
  { lookX: -0.25, lookY: -0.25, zoom: [2.03, 2.2] },
  { lookX: 0.25, lookY: -0.25, zoom: [2.2, 2.03] },
  { lookX: -0.25, lookY: 0.25, zoom: [2.03, 2.2] },
  { lookX: 0.25, lookY: 0.25, zoom: [2.2, 2.03] },
  { lookX: 0, lookY: 0, zoom: [1.04, 1] },
];

/** The share of the picture in view, which blends with `look` without leaving the mosaic. */
function fieldAt(stop: number, time: number): number {
  const [from, to] = STOPS[stop].zoom;
  const sinceArrival = (time - stop + TRAVEL) / (1 + TRAVEL);
  return 1 / mix(from, to, sinceArrival);
}

function tourCamera(progress: number): Camera {
  const time = progress * (STOPS.length - TRAVEL);
  const stop = Math.floor(time);
  const next = Math.min(stop + 1, STOPS.length - 1);
  const way = easeInOut((time - stop - (1 - TRAVEL)) / TRAVEL);
  return {
    ...stillCamera,
    zoom: 1 / mix(fieldAt(stop, time), fieldAt(next, time), way),
    lookX: mix(STOPS[stop].lookX, STOPS[next].lookX, way),
    lookY: mix(STOPS[stop].lookY, STOPS[next].lookY, way),
  };
}

async function mosaicOf(sources: FilmSource[]): Promise<Raster> {
  const { width, height } = layerSizeFor('9:16');
  const tiles = [];
  for (const [index, source] of sources.entries()) {
    const tile = await flatten(await layersOf(source, { width, height }));
    const [left, top] = [(index % 2) * (width + GUTTER), (index >> 1) * (height + GUTTER)];
    tiles.push({ ...overlayOf(tile), left, top });
  }
  const size = { width: 2 * width + GUTTER, height: 2 * height + GUTTER };
  const ground = sharp({ create: { ...size, channels: 3, background: 'white' } });
  return readRaster(ground.composite(tiles).removeAlpha());
}

export async function renderGridVideo(request: {
  sources: FilmSource[];
  provenance: Provenance;
}): Promise<Film> {
  const mosaic = await mosaicOf(request.sources);
  const small = await readRaster(openRaster(mosaic).resize(mosaic.width / 2));
  const [close, far] = [toVideoPicture(mosaic), toVideoPicture(small)];
  return makeFilm(filmSizes['9:16'], small, request.provenance, (frame, progress) => {
    const camera = tourCamera(progress);
    shoot(camera.zoom > HALF_SIZE_ZOOM ? close : far, frame, camera);
  });
}
