import type { Box, Size } from '#contract';

/** Metres in a set: x to the right, y away from the camera, z up, the product's place at 0. */
export type Vector = readonly [x: number, y: number, z: number];

export interface PlateCamera {
  position: Vector;
  /** How steeply it looks at the product, in degrees. */
  pitch: number;
  /** Of the lens axis, which at eye level stays level so that walls stay upright. */
  tilt: number;
  /** In plate widths. */
  focal: number;
  /** Where the lens axis meets the plate, from the top. */
  axisRow: number;
}

export const radians = (degrees: number) => (degrees * Math.PI) / 180;

export const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

export function cross(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function unit(vector: Vector): Vector {
  const length = Math.hypot(...vector);
  return [vector[0] / length, vector[1] / length, vector[2] / length];
}

export function along(from: Vector, direction: Vector, distance: number): Vector {
  return [
    from[0] + direction[0] * distance,
    from[1] + direction[1] * distance,
    from[2] + direction[2] * distance,
  ];
}

/** A plate's camera, seen through the grid of cells on which shadows are worked out. */
export class GridView {
  readonly position: Vector;
  readonly pitch: number;
  /** The width of a cell at a depth of one metre. */
  readonly cellAngle: number;
  private readonly corner: Vector;
  private readonly down: Vector;

  constructor(
    camera: PlateCamera,
    crop: Box,
    readonly grid: Size,
  ) {
    const [cos, sin] = [Math.cos(radians(camera.tilt)), Math.sin(radians(camera.tilt))];
    this.position = camera.position;
    this.pitch = radians(camera.pitch);
    this.cellAngle = crop.width / grid.width / camera.focal;
    this.down = [0, -sin, -cos];
    const axis: Vector = [(crop.x - 0.5) / camera.focal, cos, -sin];
    this.corner = along(axis, this.down, (crop.y - camera.axisRow) / camera.focal);
  }

  /** Scaled so that going `depth` along it ends at that depth. */
  ray(column: number, row: number): Vector {
    const { corner, down, cellAngle } = this;
    return [
      corner[0] + column * cellAngle,
      corner[1] + down[1] * row * cellAngle,
      corner[2] + down[2] * row * cellAngle,
    ];
  }

  point(column: number, row: number, depth: number): Vector {
    return along(this.position, this.ray(column, row), depth);
  }

  /** The depth at which a row meets level ground; Infinity above the horizon. */
  groundDepth(row: number, height = 0): number {
    const fall = this.ray(0, row)[2];
    return fall < 0 ? (height - this.position[2]) / fall : Infinity;
  }
}
