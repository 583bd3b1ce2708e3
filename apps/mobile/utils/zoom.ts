import { clamp, type Point, type Size } from '#contract';

/** How a picture that was fitted and centred in a stage has been enlarged and moved. */
export interface Zoom extends Point {
  scale: number;
}

export interface Viewport {
  stage: Size;
  /** The picture's size at a scale of 1. */
  fitted: Size;
}

export const noZoom: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM = 8;

/** The picture's edges never come further in than the stage's. */
export function panned(zoom: Zoom, by: Point, { stage, fitted }: Viewport): Zoom {
  const slackX = Math.max(0, (fitted.width * zoom.scale - stage.width) / 2);
  const slackY = Math.max(0, (fitted.height * zoom.scale - stage.height) / 2);
  return {
    scale: zoom.scale,
    x: clamp(zoom.x + by.x, -slackX, slackX),
    y: clamp(zoom.y + by.y, -slackY, slackY),
  };
}

/** What is under `focus`, a point of the stage, stays there. */
export function zoomed(zoom: Zoom, factor: number, focus: Point, viewport: Viewport): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM);
  const shrink = 1 - scale / zoom.scale;
  const by = {
    x: (focus.x - viewport.stage.width / 2 - zoom.x) * shrink,
    y: (focus.y - viewport.stage.height / 2 - zoom.y) * shrink,
  };
  return panned({ ...zoom, scale }, by, viewport);
}

/** A point of the stage, as fractions of the picture. Outside the picture they pass 0 or 1. */
export function inPicture(point: Point, zoom: Zoom, { stage, fitted }: Viewport): Point {
  return {
    x: 0.5 + (point.x - stage.width / 2 - zoom.x) / (fitted.width * zoom.scale),
    y: 0.5 + (point.y - stage.height / 2 - zoom.y) / (fitted.height * zoom.scale),
  };
}
