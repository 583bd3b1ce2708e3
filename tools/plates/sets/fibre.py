"""Painted wood and cloth."""

import math
from functools import cache

import numpy as np

from kit.fields import Field, coordinates, noise, paint, ramp, shade
from kit.materials import Texture

SIZE = 2560


@cache
def _grain(planks: int) -> tuple[Field, Field]:
    """How dark the wood is, from 0 to 1, and the distance to a plank's edge in plank widths."""
    x, y = coordinates(SIZE)
    plank, across = np.divmod(y * planks, 1)
    chance = np.random.default_rng(5).random((4, planks), np.float32)
    heart, depth, start, tone = chance[:, plank.astype(int)]

    def per_plank(field: Field) -> Field:
        columns = (np.arange(SIZE)[None, :] + (start * SIZE).astype(int)) % SIZE
        return np.take_along_axis(field, columns, 1)

    # A flat cut through a trunk's rings, at a slowly changing depth, draws the arches.
    below = 0.35 + 0.5 * depth + 0.11 * np.sin(math.tau * (x + start))
    radius = np.hypot(across - 1.4 * heart + 0.2, below)
    radius = radius + 0.011 * per_plank(noise(SIZE, 21, (6, 300), 1.7, stretch=7))
    years = radius * 190 / planks
    rings = ((years + 0.45 * np.sin(years * 1.3) + 0.3 * np.sin(years * 0.47)) % 1) ** 2.5
    pores = ramp(noise(SIZE, 22, (300, 1200), 0.2, stretch=16), 0.2, 1.8)
    streaks = per_plank(noise(SIZE, 23, (8, 400), 1.1, stretch=14))
    dark = 0.16 + 0.17 * tone + 0.09 * streaks + 0.2 * rings + pores * (0.14 + 0.5 * rings)
    return dark, np.minimum(across, 1 - across) + 0 * x


def boards(light: str, dark: str, roughness: float, gap: float = 0.005) -> Texture:
    darkness, edge = _grain(7)
    joint = 1 - ramp(edge, gap / 3, gap)
    colour = paint(paint(light, dark, darkness), "#2e2319", min(0.95, gap * 100) * joint)
    return Texture(colour, 1.25, roughness)


@cache
def herringbone() -> Texture:
    """Blocks five times as long as they are wide, each cut from a different part of a board."""
    darkness, _ = _grain(7)
    cells, length = 20, 5
    x, y = np.broadcast_arrays(*(axis * cells for axis in coordinates(SIZE)))
    step = (np.floor(x) - np.floor(y)) % (2 * length)
    lying = step < length
    along = np.where(lying, step + x % 1, 2 * length - 1 - step + y % 1)
    across = np.where(lying, y % 1, x % 1)
    first = np.round(np.where(lying, x, y) - along) % cells
    block = (np.floor(np.where(lying, y, x)) * cells + first + lying * cells**2).astype(int)
    row, column, tone = np.random.default_rng(8).random((3, 2 * cells**2))[:, block]
    rows = (np.floor(row * 7) + 0.1 + 0.5 * column) / 7 + across / cells
    columns = (column + along / cells) % 1
    grain = darkness[(rows * SIZE).astype(int) % SIZE, (columns * SIZE).astype(int) % SIZE]
    edge = np.minimum(np.minimum(across, 1 - across), np.minimum(along, length - along))
    colour = paint("#dcc4a2", "#94734f", 0.85 * grain + 0.26 * tone - 0.08)
    return Texture(paint(colour, "#5a4631", 0.6 * (1 - ramp(edge, 0, 0.016))), 1.4, 0.36)


@cache
def linen(colour: str = "#e6ddce") -> Texture:
    x, y = coordinates(SIZE)
    weft = noise(SIZE, 31, (120, 700), 0.4, stretch=22)
    warp = noise(SIZE, 32, (120, 700), 0.4, stretch=22).T
    over = np.sin(math.tau * 270 * x + 0.5 * weft) * np.sin(math.tau * 270 * y + 0.5 * warp)
    threads = 0.021 * (weft + warp) + 0.035 * over + 0.05 * ramp(np.maximum(weft, warp), 2, 3)
    cloth = paint(colour, "#bfb29c", 0.1 + 0.04 * noise(SIZE, 33, (6, 80)))
    creases = -0.00035 * np.abs(noise(SIZE, 34, (6, 50), 1.6, stretch=2.5))
    creases -= 0.00025 * np.abs(noise(SIZE, 35, (8, 60), 1.6, stretch=3).T)
    return Texture(shade(cloth, threads), 0.95, 1, creases, 0.05)
