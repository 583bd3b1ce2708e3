"""A marble bistro table in a café."""

import math
import random

import numpy as np

from kit.fields import coordinates, paint
from kit.light import Sun, sky
from kit.materials import Texture, foliage, glowing, plain, textured
from kit.plants import Leaf, Plant
from kit.shapes import ball, box, drum, tube
from sets import stone, vista
from sets.dressing import coffee
from sets.stage import Stage, View

FLOOR = -0.9


def _tiles() -> Texture:
    x, y = coordinates(256)
    chequer = (np.floor(x * 2) + np.floor(y * 2)) % 2
    return Texture(paint("#cfc2ae", "#6f5a4a", chequer), 0.62, 0.3)


def _chair(x: float, y: float, facing: float) -> None:
    """A bentwood chair with a cane seat."""
    beech, seat = plain("#4a2a17", 0.3), FLOOR + 0.52

    def at(across: float, back: float, z: float) -> tuple[float, float, float]:
        cos, sin = math.cos(facing), math.sin(facing)
        return x + across * cos - back * sin, y + across * sin + back * cos, z

    drum((x, y, seat), 0.24, 0.04, beech, 32)
    drum((x, y, seat + 0.003), 0.2, 0.01, plain("#c9a062"), 32)
    for half, top in ((0.23, 0.6), (0.11, 0.46)):
        side = [(half, 0.2, FLOOR), (half * 0.8, 0.18, seat), (half * 1.1, 0.26, seat + top)]
        loop = side + [(-across, back, z) for across, back, z in reversed(side)]
        tube([at(*point) for point in loop], 0.017, beech)


def _counter_and_shelves(chance: random.Random) -> None:
    walnut = plain("#6e4a2e", 0.4)
    box((-0.3, 6, FLOOR), (4, 6.6, 0.2), plain("#27443a", 0.4))
    box((-0.35, 5.95, 0.2), (4, 6.65, 0.26), walnut)
    box((1.1, 6.1, 0.26), (1.75, 6.5, 0.62), plain("#b88a56", 0.3, metallic=1), 0.04)
    glazes = ["#f0ebe0", "#f0ebe0", "#9a5420", "#2c4a2a", "#c9a05a", "#30261f"]
    for z in (0.8, 1.3, 1.8):
        box((-0.3, 7, z - 0.05), (4, 7.3, z), walnut)
        box((-0.3, 7.15, z - 0.07), (4, 7.2, z - 0.05), glowing("#ffd29e", 1.6))
        for _ in range(20):
            height = chance.uniform(0.12, 0.32)
            top = (chance.uniform(-0.2, 2.6), 7.1, z + height)
            drum(top, chance.uniform(0.035, 0.07), height, plain(chance.choice(glazes), 0.15), 12)


def _room(view: View) -> None:
    chance = random.Random(3)
    sky(0.7, "#fff6ea")
    Sun(58, 40, 2, 6)
    box((-8, -3, FLOOR - 0.1), (8, 8, FLOOR), textured(_tiles(), turn=45))
    if view.flat:
        _chair(-0.2, -0.85, 2.9)
        return
    if not view.eye_level:
        _chair(-0.5, 1.2, 0.4)
        _chair(0.68, 1.25, -0.5)
        return
    box((-8, 7.3, FLOOR), (8, 7.4, 4), plain("#c9b299"))
    for left in (-2.6, -1.85):
        for bottom in (-0.1, 0.75, 1.6):
            box((left, 7.2, bottom), (left + 0.68, 7.25, bottom + 0.78), glowing("#f6f6ec", 1.7))
    _counter_and_shelves(chance)
    for x, y in ((-1.05, 3.2), (-0.2, 4.8), (1.35, 3.6)):
        drum((x, y, -0.1), 0.33, 0.03, plain("#e8e2d8", 0.2), 24)
        drum((x, y, -0.13), 0.03, 0.8, plain("#1f1c1a"), 8)
        _chair(x - 0.42, y + 0.2, 0.7)
        _chair(x + 0.42, y + 0.2, -0.7)
    bulb = glowing("#ffc680", 26)
    for y, z in ((3.6, 1.1), (5.4, 1.55)):
        for t in np.linspace(-1, 1, 11):
            sag = 0.28 * t * t + 0.1 * t + chance.uniform(-0.04, 0.04)
            ball((t * (y + 1.4) * 0.28, y, z + sag), chance.uniform(0.012, 0.019), bulb)
    plants = Plant(2, (0, -1, 0.5))
    plants.bush((-1.3, 4.2, 0.35), 0.36, 500, Leaf(0.14, 0.5))
    plants.bush((1.65, 5, 1.15), 0.3, 350, Leaf(0.12, 0.5))
    plants.finish(foliage("#2c4a1e", "#7f9a45"))


def build(view: View) -> Stage:
    _room(view)
    vista.hang(view, vista.photograph_and_clear(), 0.021 if view.eye_level else 0.017)
    sky(0.6, "#fffaf3")
    sun = Sun(132, 42, 2.1, 4) if view.flat else Sun(55, 38, 2.5, 4)
    x, y, radius = (0.05, 0.05, 0.47) if view.flat else (0, -0.12, 0.6 if view.eye_level else 0.68)
    drum((x, y, 0), radius, 0.025, textured(stone.marble(), turn=200))
    drum((x, y, -0.001), radius + 0.009, 0.035, plain("#c9a25e", 0.3, metallic=1))
    cup = (
        (0.3, 0.295, 0) if view.flat else (-0.335, 0.24, 0) if view.eye_level else (-0.35, 0.33, 0)
    )
    return Stage(sun, 0.11, props=coffee(cup))
