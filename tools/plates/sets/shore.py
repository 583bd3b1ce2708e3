"""Wind-blown sand and what the tide leaves on it."""

import math
import random
from functools import cache

import numpy as np
from mathutils import Vector

from kit.fields import Field, coordinates, noise, paint, ramp, shade, srgb
from kit.materials import Texture, foliage, textured
from kit.plants import Leaf, Plant
from kit.shapes import Point, Solid, sheet

GRAIN_SIDE = 2048
GROUND_SIDE = 900
RIPPLE = 0.052
"""Metres from crest to crest."""


@cache
def grains() -> Texture:
    """The grains' own light and shade is painted, since the denoiser would smooth it away."""
    fine, coarse = noise(GRAIN_SIDE, 71, (250, 900), 0.2), noise(GRAIN_SIDE, 72, (60, 380), 0.7)
    lit = coarse - np.roll(coarse, (2, -2), (0, 1))
    colour = shade(srgb("#e3d2b9"), 0.06 * fine + 0.03 * lit)
    colour = paint(colour, "#6f5f4d", 0.75 * ramp(noise(GRAIN_SIDE, 73, (200, 560), 0), 2.5, 3.1))
    colour = paint(colour, "#fffaf0", 0.9 * ramp(noise(GRAIN_SIDE, 74, (150, 480), 0), 2.5, 3.1))
    return Texture(colour, 0.7, 0.9, 0.00007 * noise(GRAIN_SIDE, 75, (30, 260), 0.9), 0.1)


def ripples(x: Field, y: Field, heading: float) -> Field:
    """Heights in metres. Two trains of ripples meet and fork, and die down under the product."""
    downwind = (x * math.cos(heading) + y * math.sin(heading)) / RIPPLE
    downwind = downwind + 0.26 * noise(GROUND_SIDE, 76, (2, 6), 1.4)
    downwind = downwind + 0.028 * noise(GROUND_SIDE, 77, (8, 70), 1.4)

    def train(phase: Field) -> Field:
        # The slope that faces the wind is the longer one.
        return np.asarray(np.sin(math.tau * phase + 0.3 * np.cos(math.tau * phase)))

    mix = ramp(noise(GROUND_SIDE, 78, (4, 11)), -0.7, 0.7)
    waves = mix * train(downwind) + (1 - mix) * train(1.13 * downwind + 0.3)
    open_ground = ramp(np.hypot(x, y) + 0.04 * noise(GROUND_SIDE, 79, (3, 9)), 0.08, 0.42)
    swell = 0.0012 * noise(GROUND_SIDE, 80, (3, 12), 1.5) * open_ground
    pocks = 0.00011 * noise(GROUND_SIDE, 81, (25, 150), 1)
    return np.asarray((0.001 + 0.0021 * open_ground) * waves + swell + pocks)


def _turned(at: Point, x: Field, y: Field, turn: float) -> tuple[Field, Field]:
    cos, sin = math.cos(turn), math.sin(turn)
    return at[0] + x * cos - y * sin, at[1] + x * sin + y * cos


def cockle(at: Point, size: float, turn: float, band: str) -> Solid:
    """A ribbed fan, dome up, with its hinge at `at`."""
    across, out = coordinates(160)
    fan = (2 * across - 1) * 1.25
    ribs = np.abs(np.sin(fan * 11)) ** 0.7
    reach = size * out * np.cos(0.72 * fan) * (1 + 0.025 * ribs)
    dome = np.sqrt(np.sin(math.pi * out**0.7)) * np.cos(fan * 1.25) ** 0.6
    height = size * (0.24 * dome + 0.018 * ribs * out + 0.002 * np.sin(out * 70))
    x, y = _turned(at, reach * np.sin(fan), reach * np.cos(fan), turn)

    u, v = (2 * axis - 1 for axis in coordinates(256))
    age = np.hypot(u, v) + 0.015 * noise(256, 82, (6, 60), 1.2)
    rings = ramp(np.sin(age * 23) + 0.6 * np.sin(age * 61) + 0.5 * noise(256, 83, (3, 40)), -1, 2)
    colour = paint("#f3ebdf", band, 0.65 * rings + 0.5 * ramp(age, 0.4, 0))
    shell = textured(Texture(colour, 2.2 * size, 0.5), centre=at[:2])
    return sheet(x, y, at[2] + height, shell)


def pebble(at: Point, size: float, turn: float, colour: str) -> Solid:
    around, up = coordinates(64)
    around, up = math.tau * around * 64 / 63, math.pi * (up * 64 - 0.5) / 63
    lumps = 1 + 0.07 * np.sin(3 * around + 5 * turn) * np.sin(up) + 0.05 * np.sin(around + turn)
    reach = size / 2 * np.sin(up) * lumps
    x, y = _turned(at, reach * np.cos(around), 0.74 * reach * np.sin(around), turn)
    mottle = 0.04 * noise(256, 84, (3, 30), 1.2) + 0.06 * noise(256, 85, (40, 120), 0.2)
    stone = textured(Texture(shade(srgb(colour), mottle), 0.09, 0.75, specular=0.25))
    return sheet(x, y, at[2] + size * (0.1 - 0.2 * np.cos(up)), stone)


def marram(tufts: list[Point]) -> None:
    chance, grass = random.Random(6), Plant(6, (0, -1, 0.3))
    for x, y, z in tufts:
        for _ in range(70):
            root = (x + chance.gauss(0, 0.018), y + chance.gauss(0, 0.015), z)
            heading = (chance.gauss(0.12, 0.33), chance.gauss(0, 0.25), 1)
            grass.leaf(Vector(root), Vector(heading), Leaf(chance.uniform(0.08, 0.22), 0.014), 2)
    grass.finish(foliage("#6f7a45", "#cdbf86"))
