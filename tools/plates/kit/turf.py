"""Mown grass with clover in it, grown as a few large meshes."""

import math
from dataclasses import dataclass

import numpy as np

from kit.fields import Field, noise
from kit.materials import Material, foliage
from kit.shapes import Solid, mesh

BLADES_PER_TUFT = 7
BLADE_STEPS = 3
LEAFLET_CORNERS = 8
PATCH_SIDE = 256
PATCH_METRES = 2.5


@dataclass(frozen=True)
class Plot:
    """The ground that a camera sees: a trapezium, given by its near and far edges."""

    near: float
    far: float
    near_width: float
    far_width: float

    def scatter(self, per_square_metre: float, chance: np.random.Generator) -> Field:
        count = round(per_square_metre * (self.far - self.near) * self.far_width)
        along, across = chance.random(count), (chance.random(count) - 0.5) * self.far_width
        is_seen = 2 * abs(across) < self.near_width + along * (self.far_width - self.near_width)
        places: Field = np.stack([across, self.near + along * (self.far - self.near)], -1)[is_seen]
        return places


def _patches(places: Field, seed: int) -> Field:
    """Unit noise that changes over a hand's breadth, as a lawn's vigour does."""
    cells = (places / PATCH_METRES * PATCH_SIDE).astype(int) % PATCH_SIDE
    return np.asarray(noise(PATCH_SIDE, seed, (5, 45), 0.8)[cells[:, 1], cells[:, 0]])


def _outwards(turn: Field) -> Field:
    return np.stack([np.cos(turn), np.sin(turn), np.zeros_like(turn)], -1)


def _blades(tufts: Field, height: float, material: Material, chance: np.random.Generator) -> Solid:
    count = len(tufts) * BLADES_PER_TUFT
    roots = np.repeat(tufts, BLADES_PER_TUFT, 0) + chance.normal(0, 0.0025, (count, 2))
    length = height * np.exp(0.16 * _patches(roots, 3) + chance.normal(0, 0.25, count))
    turn = chance.uniform(0, math.tau, count)
    lean, curl = chance.uniform(0.05, 0.75, count), chance.gamma(2, 0.35, count)
    half_width = 0.0011 * np.exp(chance.normal(0, 0.3, count))
    side = _outwards(turn + math.pi / 2 + chance.normal(0, 0.5, count)) * half_width[:, None]

    rib, edges = np.pad(roots, ((0, 0), (0, 1))), []
    for step, taper in enumerate((0.75, 1, 0.85, 0.3)):
        edges += [rib - side * taper, rib + side * taper]
        slant = (lean + curl * step / BLADE_STEPS)[:, None]
        heading = _outwards(turn) * np.sin(slant) + np.array([0, 0, 1]) * np.cos(slant)
        rib = rib + heading * length[:, None] / BLADE_STEPS
    firsts = np.arange(count)[:, None] * len(edges) + 2 * np.arange(BLADE_STEPS)
    faces = firsts.reshape(-1, 1) + np.array([0, 1, 3, 2])
    return mesh(np.stack(edges, 1).reshape(-1, 3).tolist(), faces.tolist(), material)


def _clover(plants: Field, height: float, chance: np.random.Generator) -> Solid:
    count = len(plants)
    tops = np.column_stack([plants, height * chance.uniform(0.5, 0.95, count)])[:, None, None]
    radius = chance.uniform(0.002, 0.0042, (count, 1, 1, 1))
    turn = chance.uniform(0, math.tau, (count, 1, 1)) + np.arange(3)[:, None] * math.tau / 3
    rim = np.arange(LEAFLET_CORNERS) * math.tau / LEAFLET_CORNERS
    flat = radius * (1.15 * _outwards(turn) + _outwards(turn + rim))
    rise = (flat * chance.normal(0, 0.4, (count, 3, 1, 3))).sum(-1, keepdims=True)
    points = (tops + flat + rise * np.array([0, 0, 1])).reshape(-1, 3)
    faces = np.arange(len(points)).reshape(-1, LEAFLET_CORNERS)
    return mesh(points.tolist(), faces.tolist(), foliage("#4c7236", "#86a552"))


def turf(plot: Plot, height: float) -> list[Solid]:
    chance = np.random.default_rng(5)
    tufts = plot.scatter(11_000, chance)
    is_lush = _patches(tufts, 4) + chance.normal(0, 1.2, len(tufts)) > 0
    plants = plot.scatter(5_000, chance)
    return [
        _blades(tufts[is_lush], height, foliage("#4c7234", "#98b860"), chance),
        _blades(tufts[~is_lush], height, foliage("#68883e", "#b8c978"), chance),
        _blades(plot.scatter(1_500, chance), 0.7 * height, foliage("#8d7f45", "#d2c68c"), chance),
        _clover(
            plants[_patches(plants, 9) + chance.normal(0, 0.5, len(plants)) > 1], height, chance
        ),
    ]
