"""Vector and mesh arithmetic. Lengths are metres, Z is up and the figure faces -Y."""

from typing import Any, TypeAlias

import numpy as np
from mathutils import Matrix
from numpy.typing import ArrayLike, NDArray

Array: TypeAlias = NDArray[Any]

X, Y, Z = np.eye(3)


def length(vectors: ArrayLike) -> Array:
    return np.asarray(np.linalg.norm(np.asarray(vectors), axis=-1))


def unit(vectors: ArrayLike) -> Array:
    return np.asarray(np.asarray(vectors) / (length(vectors)[..., None] + 1e-12))


def rotation(axis: ArrayLike, degrees: float) -> Array:
    return np.array(Matrix.Rotation(np.radians(degrees), 3, unit(axis).tolist()))


def ramp(start: float, end: float, values: ArrayLike) -> Array:
    """Rises smoothly from 0 at `start` to 1 at `end`, in either direction."""
    t = np.clip((np.asarray(values) - start) / (end - start), 0, 1)
    return np.asarray(t * t * (3 - 2 * t))


def bell(values: ArrayLike, centre: float, width: float) -> Array:
    return np.asarray(np.exp(-(((np.asarray(values) - centre) / width) ** 2)))


def folded(points: Array) -> Array:
    """Mirrors the right half onto the left, so that one rule shapes both."""
    return np.column_stack([abs(points[:, 0]), points[:, 1:]])


def face_areas(points: Array, quads: Array) -> Array:
    """Each quad's normal, as long as twice its area."""
    corners = points[quads]
    return np.cross(corners[:, 2] - corners[:, 0], corners[:, 3] - corners[:, 1])


def normals(points: Array, quads: Array) -> Array:
    total = np.zeros_like(points)
    np.add.at(total, quads, face_areas(points, quads)[:, None])
    return unit(total)


def neighbour_mean(points: Array, quads: Array) -> Array:
    here, there = quads.ravel(), np.roll(quads, 1, axis=1).ravel()
    sums = [np.bincount(here, points[there, axis], len(points)) for axis in range(3)]
    counts = np.maximum(np.bincount(here, None, len(points)), 1)
    return np.asarray(np.column_stack(sums) / counts[:, None])


def blur_rings(rings: Array, down: float, around: float) -> Array:
    """Gaussian blur of a grid whose rows are heights and whose columns go round."""
    rows, columns = (np.arange(count) for count in rings.shape)
    turn = abs(columns[:, None] - columns)
    vertical = bell(rows[:, None] - rows, 0, down)
    circular = bell(np.minimum(turn, len(columns) - turn), 0, around)
    return np.asarray((vertical / vertical.sum(1)[:, None]) @ rings @ (circular / circular.sum(0)))


def compass(count: int) -> Array:
    angles = np.arange(count) * 2 * np.pi / count
    return np.column_stack([np.cos(angles), np.sin(angles)])


def girth(points: Array, axis: Array, heights: Array, count: int) -> Array:
    """The radius of a tape drawn tight round `points`, by height and compass direction."""
    probes = compass(96)
    facing = np.maximum(compass(count) @ probes.T, 1e-6)
    rings = []
    for height in heights:
        band = points[abs(points[:, 2] - height) < 0.018, :2] - axis[:2]
        reach = (band @ probes.T).max(axis=0, initial=0.02)
        rings.append((reach / facing).min(axis=1))
    return np.array(rings)


def sample_grid(grid: Array, row: Array, column: Array) -> Array:
    """Bilinear look-up in a grid whose columns go round."""
    row = np.clip(row, 0, len(grid) - 1.001)
    top, left = np.floor(row).astype(int), np.floor(column).astype(int)
    down, across = row - top, column - left
    left, right = left % grid.shape[1], (left + 1) % grid.shape[1]
    upper = grid[top, left] * (1 - across) + grid[top, right] * across
    lower = grid[top + 1, left] * (1 - across) + grid[top + 1, right] * across
    return np.asarray(upper * (1 - down) + lower * down)


def tube_quads(rows: int, columns: int) -> Array:
    here = np.arange((rows - 1) * columns)
    beside = here // columns * columns + (here + 1) % columns
    return np.column_stack([here, here + columns, beside + columns, beside])
