"""Hairstyles as strands, grown on the head at rest. All of them leave the ears free."""

import numpy as np
from mathutils.bvhtree import BVHTree

from . import materials
from .body import Body
from .geometry import Array, X, Z, blur_rings, face_areas, length, ramp, sample_grid, unit
from .pose import Pose
from .surface import add_strands

SKULL_ROWS, SKULL_COLUMNS = 60, 90
ALONG = np.linspace(0, 1, 14)[None, :, None]

_HAIRLINE_BEARINGS = [0, 25, 42, 56, 68, 76, 84, 100, 116, 135, 180]
_HAIRLINE_HEIGHTS = [0.066, 0.063, 0.051, 0.03, 0.006, -0.012, 0.02, 0.022, -0.02, -0.06, -0.075]


def above_hairline(body: Body, points: Array) -> Array:
    x, y, z = (points - body.eyes).T
    bearing = np.degrees(np.arctan2(abs(x), 0.075 - y))
    return np.asarray(z - np.interp(bearing, _HAIRLINE_BEARINGS, _HAIRLINE_HEIGHTS))


class Scalp:
    def __init__(self, body: Body) -> None:
        self.body = body
        self.centre = body.eyes + np.array([0, 0.075, 0.015])
        self.random = np.random.default_rng(0)
        self._radii = self._measure()

    def _measure(self) -> Array:
        skin = BVHTree.FromPolygons(self.body.points.tolist(), self.body.quads.tolist())
        up = np.linspace(-np.pi / 2, np.pi / 2, SKULL_ROWS)[:, None]
        turn = np.arange(SKULL_COLUMNS) * 2 * np.pi / SKULL_COLUMNS
        rays = np.dstack(
            [np.cos(up) * np.cos(turn), np.cos(up) * np.sin(turn), np.sin(up + 0 * turn)]
        )
        hits = [
            skin.ray_cast(self.centre + ray * 0.15, -ray)[3] or 0.05 for ray in rays.reshape(-1, 3)
        ]
        radii = 0.15 - np.minimum(hits, 0.09).reshape(SKULL_ROWS, SKULL_COLUMNS)
        # A median leaves the ears out.
        windows = np.lib.stride_tricks.sliding_window_view(np.pad(radii, 3, "edge"), (7, 7))
        return blur_rings(np.median(windows, axis=(2, 3)), 1.4, 1.4)

    def surface(self, directions: Array, lift: Array | float = 0) -> Array:
        x, y, z = np.moveaxis(directions, -1, 0)
        row = (np.arcsin(z) / np.pi + 0.5) * (SKULL_ROWS - 1)
        radius = sample_grid(self._radii, row, np.arctan2(y, x) / (2 * np.pi) * SKULL_COLUMNS)
        return np.asarray(self.centre + directions * (radius[..., None] + lift))

    def roots(self, count: int) -> Array:
        points, quads = self.body.points, self.body.quads
        near = above_hairline(self.body, points)[quads].max(axis=1) > 0
        chance = length(face_areas(points, quads)) * near
        corners = points[quads[self.random.choice(len(quads), count * 2, p=chance / chance.sum())]]
        u, v = self.random.random((2, count * 2))
        weights = np.column_stack([u * v, u * (1 - v), (1 - u) * (1 - v), (1 - u) * v])
        roots = (corners * weights[..., None]).sum(axis=1)
        ragged = self.random.random(count * 2) * 0.005
        return np.asarray(roots[above_hairline(self.body, roots) > ragged][:count])

    def locks(self, roots: Array, count: int) -> Array:
        """For each root, the index of the root that leads its lock."""
        return np.asarray(length(roots[:, None] - roots[:count]).argmin(axis=1))

    def shades(self, lock: Array) -> Array:
        of_lock = self.random.uniform(0.7, 1.3, lock.max() + 1)[lock]
        return np.asarray(of_lock * self.random.uniform(0.55, 1.45, len(lock)))


def _swept_back(scalp: Scalp, gather: Array) -> tuple[Array, Array]:
    roots = scalp.roots(20000)
    lock = scalp.locks(roots, 220)
    start = unit(roots - scalp.centre)[:, None]
    parting = np.sign(start[..., :1] - 0.14) * np.clip(0.3 - start[..., 1:2], 0, 1)
    middle = unit(start + gather + 0.62 * parting * X + 0.25 * Z)
    path = unit(start * (1 - ALONG) ** 2 + 2 * middle * ALONG * (1 - ALONG) + gather * ALONG**2)
    path = unit(path + 0.35 * ramp(0, 0.5, ALONG) * (path[lock] - path))
    stray = scalp.random.random((len(roots), 1, 1))
    body = 0.004 + 0.004 * scalp.random.random(220)[lock, None, None] + 0.003 * stray
    lift = (body + 0.003 * stray**60) * (0.45 + ramp(0, 0.7, path[..., 2:]))
    strands = scalp.surface(path, lift * ramp(-0.02, 0.22, ALONG))
    strands += (roots - strands[:, 0])[:, None] * ramp(0.3, 0, ALONG)
    return strands, scalp.shades(lock)


def _bun(scalp: Scalp) -> list[tuple[Array, Array]]:
    gather = unit([0, 1, -0.4])
    lock = scalp.random.integers(60, size=4000)
    turn, roll = scalp.random.random((2, 60, 1))[:, lock] * 2 * np.pi
    turn = turn + ALONG[..., 0] * 3 + scalp.random.normal(0, 0.3, turn.shape)
    roll = roll + ALONG[..., 0] * 2.5 + scalp.random.normal(0, 0.25, roll.shape)
    ring = 0.024 + 0.021 * np.cos(roll)
    coil = np.dstack([ring * np.cos(turn), 0.025 * np.sin(roll), 0.9 * ring * np.sin(turn)])
    return [_swept_back(scalp, gather), (scalp.surface(gather, 0.02) + coil, scalp.shades(lock))]


def _ponytail(scalp: Scalp) -> list[tuple[Array, Array]]:
    gather = unit([0, 1, 0.3])
    lock = scalp.random.integers(70, size=6000)
    t = ALONG * scalp.random.uniform(0.7, 1, (len(lock), 1, 1))
    spine = np.dstack([0.012 * np.sin(t * 6), 0.045 * (1 - np.exp(-9 * t)), -0.27 * t**1.5])
    spread = (
        scalp.random.normal(0, 0.5, (70, 1, 3))[lock] + scalp.random.normal(0, 0.14, t.shape)[:, :1]
    )
    spread += scalp.random.normal(0, 0.14, (len(lock), 1, 3))
    wave = 0.004 * np.sin(t * 9 + scalp.random.random((70, 1, 3))[lock] * 6) * t
    width = np.interp(t, [0, 0.08, 0.35, 1], [0.009, 0.014, 0.024, 0.016])
    tail = scalp.surface(gather, 0.002) + spine + np.clip(spread, -1.1, 1.1) * width + wave
    return [_swept_back(scalp, gather), (tail, scalp.shades(lock))]


def _curls(scalp: Scalp) -> list[tuple[Array, Array]]:
    roots = scalp.roots(15000)
    lock = scalp.locks(roots, 1100)
    t = np.linspace(0, 1, 30)[None, :, None]
    outward = unit(unit(roots - scalp.centre) + 0.25 * Z)[lock]
    outward = unit(outward + scalp.random.normal(0, 0.13, (1100, 3))[lock])[:, None]
    reach = 0.012 + 0.04 * ramp(-0.03, 0.09, roots[:, 2] - scalp.body.eyes[2])
    reach *= 0.45 + 0.55 * ramp(0, 0.02, above_hairline(scalp.body, roots))
    reach = (reach * scalp.random.uniform(0.8, 1.15, 1100)[lock])[:, None, None]
    side = unit(np.cross(outward, unit([1, 2, 3])))
    phase = t * 2 * np.pi * 4.5 + scalp.random.normal(lock * 2.4, 0.7)[:, None, None]
    coil = (side * np.cos(phase) + np.cross(outward, side) * np.sin(phase)) * 0.003
    drawn_in = 0.55 * t * (roots[lock] - roots)[:, None]
    strands = roots[:, None] + outward * reach * t**0.8 + drawn_in + coil * ramp(0, 0.2, t)
    return [(strands, scalp.shades(lock))]


def add_hair(pose: Pose) -> None:
    look = pose.body.look
    grow = {"bun": _bun, "ponytail": _ponytail, "curls": _curls}[look.hairstyle]
    material = materials.hair(look.hair, 0.55 if look.hairstyle == "curls" else 0.38)
    for strands, shades in grow(Scalp(pose.body)):
        add_strands(pose.carry("head", strands), 0.00011, material, shades)
