"""Floors, walls and props that several sets share."""

import math

import numpy as np

from kit.fields import coordinates, noise, paint, ramp, shade, srgb
from kit.materials import Material, Texture, foliage, plain, textured
from kit.plants import OLIVE, Plant
from kit.shapes import Point, Solid, box, drum, lathe, sheet, softened, tube
from sets.stage import View


def wall_line(view: View) -> float:
    return 0.42 if view.eye_level else 0.62


def floor(material: Material, top: float = 0, back: float = 2) -> Solid:
    return box((-2, -1.2, top - 0.04), (2, back, top), material, 0.004)


def wall(view: View, texture: Texture) -> Solid:
    y = wall_line(view)
    return box((-2, y, -0.2), (2, y + 0.1, 1.4), textured(texture, upright=True))


def curtain(left: float, right: float, y: float, texture: Texture) -> Solid:
    across, up = coordinates(384)
    drift = noise(384, 41, (2, 9), 1.2, stretch=9).T
    folds = np.sin(math.tau * (across * (right - left) / 0.105 + 0.24 * drift))
    depth = y + 0.011 * folds + 0.009 * noise(384, 42, (3, 14), 1, stretch=9).T
    return sheet(
        left + across * (right - left), depth, up * 1.1 - 0.04, textured(texture, upright=True)
    )


def _stoneware(colour: str) -> Texture:
    throwing = noise(512, 45, (10, 90), 0.8, stretch=14)
    specks = ramp(noise(512, 46, (80, 220), 0), 2, 2.8)
    clay = shade(srgb(colour), 0.005 * throwing + 0.016 * noise(512, 47, (3, 80), 1.2))
    return Texture(paint(clay, "#6b5644", 0.45 * specks), 0.25, 0.7, 0.00003 * throwing)


def vase_of_olive(at: Point, colour: str, height: float = 0.2) -> list[Solid]:
    outline = [(0, 0), (0.2, 0), (0.22, 0.02), (0.35, 0.25), (0.37, 0.5), (0.25, 0.74)]
    outline += [(0.1, 0.85), (0.1, 0.97), (0.13, 1), (0.085, 1), (0.07, 0.8)]
    profile = [(radius * height, up * height) for radius, up in outline]
    plant = Plant(4, (0, -1, 0.25))
    neck = (at[0], at[1], at[2] + 0.85 * height)
    for heading, length in (((0.12, 0, 1), 0.33), ((-0.4, 0.1, 1), 0.27), ((0.45, 0.1, 1), 0.2)):
        plant.branch(neck, heading, length, OLIVE, forks=2 if length > 0.3 else 0)
    vase = softened(lathe(at, profile, textured(_stoneware(colour), upright=True), 32))
    return [vase, *plant.finish(foliage("#33442c", "#86956a"))]


def coffee(at: Point, size: float = 0.062) -> list[Solid]:
    """A cappuccino cup on its saucer; `size` is the cup's radius."""
    china = plain("#f6f3ee", 0.12)

    def turned(outline: list[tuple[float, float]]) -> Solid:
        profile = [(radius * size, up * size) for radius, up in outline]
        return softened(lathe(at, profile, china, 48))

    saucer = [(0, 0), (0.8, 0), (0.85, 0.04), (1.6, 0.26), (1.62, 0.33), (1.5, 0.31), (0.75, 0.11)]
    cup = [(0.4, 0.1), (0.42, 0.2), (0.8, 0.45), (1, 1), (1.03, 1.32), (0.94, 1.32), (0.9, 1)]
    loop = [(0.95, 1.1), (1.5, 1.25), (1.65, 0.85), (1.25, 0.55), (0.8, 0.55)]
    handle = [(at[0] + 0.8 * r * size, at[1] - 0.6 * r * size, at[2] + z * size) for r, z in loop]
    drink = textured(_latte(2.1 * size), centre=(at[0], at[1] - at[2] - 1.17 * size))
    return [
        turned([*saucer, (0.6, 0.1), (0, 0.1)]),
        turned(cup),
        tube(handle, 0.085 * size, china),
        drum((at[0], at[1], at[2] + 1.17 * size), 0.94 * size, 0.005, drink, 48),
    ]


def _latte(metres: float) -> Texture:
    x, y = (2 * axis - 1 for axis in coordinates(256))
    swirl, froth = noise(256, 43, (3, 20), 1.6), noise(256, 44, (30, 120), 0.3)
    heart = np.hypot(x, 1.15 * y + 0.17 - 0.55 * np.sqrt(np.abs(x))) + 0.012 * swirl
    milk = ramp(heart, 0.52, 0.43) * (0.85 + 0.15 * np.cos(heart * 42))
    crema = paint("#c58b50", "#7a431d", ramp(np.hypot(x, y) + 0.06 * swirl, 0.45, 1))
    return Texture(shade(paint(crema, "#f5ead8", milk), 0.015 * froth), metres, 0.45)
