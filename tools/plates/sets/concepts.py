"""The colour sweep and the sets made of one material."""

import math
from dataclasses import replace

import numpy as np

from kit.fields import coordinates, noise, paint, ramp
from kit.light import PALM, Sun, sky
from kit.materials import Texture, foliage, textured
from kit.plants import OLIVE, Plant
from kit.shapes import box, drum, sheet
from sets import fibre, stone
from sets.dressing import curtain, floor, vase_of_olive, wall, wall_line
from sets.stage import Stage, View


def _paper(view: View) -> Texture:
    """Paler behind the product, as if a second lamp were aimed there."""
    x, y = (4 * axis - 2 for axis in coordinates(512))
    if view.flat:
        glow = np.exp(-((x + 0.08) ** 2 + (y - 0.1) ** 2) / 0.3)
    else:
        glow = np.exp(-((x + 0.04) ** 2) / 0.26 - (y - 0.3) ** 2 / 1.5)
    return Texture(paint("#bdbdbd", "#d6d6d6", glow), 4, 1)


def sweep(view: View) -> Stage:
    """Grey paper, which is dyed to each surface colour when a picture is made."""
    sky(0.56, "#ffffff")
    sun = Sun(135 if view.flat else 52, 48 if view.flat else 44, 1.9, 13, "#ffffff")
    bend = np.linspace(0, math.pi / 2, 40)
    y = np.r_[-2, wall_line(view) - 0.1 + 0.55 * np.sin(bend), wall_line(view) + 0.45]
    z = np.r_[0, 0.55 - 0.55 * np.cos(bend), 2]
    sheet(np.array([[-3, 3]]), y[:, None] + view.flat, z[:, None], textured(_paper(view)))
    return Stage(sun, 0.6)


def marble(view: View) -> Stage:
    sky(0.62)
    slab = textured(stone.marble())
    if view.flat:
        floor(slab)
        sun = Sun(132, 42, 2.1)
        sun.leaves((0.48, 0.38, 0), (-1, -0.3, 0), 0.36)
        sun.leaves((-0.42, -0.14, 0), (0.8, -1, 0), 0.27)
        sprig = Plant(7, (0, 0, 1))
        sprig.branch((-0.4, 0.15, 0.035), (0.85, 0.75, 0.05), 0.26, OLIVE)
        return Stage(sun, 0.11, props=sprig.finish(foliage("#33442c", "#86956a")))

    sun, y = Sun(54, 38, 2.35), wall_line(view)
    plaster = stone.plaster("#e9e1d7")
    ground = -0.05 if view.eye_level else 0
    floor(textured(stone.marble(), turn=70, centre=(0.3, 0.2)), ground)
    if view.eye_level:
        drum((0, 0.025, 0), 0.335, 0.05, slab)
        sun.leaves((0.52, y, 0.66), (-1, 0, -0.5), 0.42)
        sun.leaves((0.58, y, 0.25), (-1, 0, 0.35), 0.26)
    else:
        sun.leaves((0.62, y, 0.3), (-1, 0, -0.3), 0.45)
        sun.leaves((-0.42, -0.12, 0), (0.7, -1, 0), 0.24)
    vase = vase_of_olive((-0.385, y - 0.09, ground), "#c4ab94", 0.23 if view.eye_level else 0.18)
    return Stage(sun, 0.11, [wall(view, plaster)], vase)


def wood(view: View) -> Stage:
    sky(0.64)
    floor(textured(fibre.boards("#d2b999", "#876b4e", 0.36)))
    if view.flat:
        sun = Sun(130, 42, 2.8)
        sun.leaves((-0.46, 0.2, 0), (1, 0.6, 0), 0.3)
        sun.leaves((0.5, -0.42, 0), (-1, 0.35, 0), 0.36)
        sun.leaves((0.44, -0.34, 0), (-0.3, 1, 0), 0.22)
        return Stage(sun, 0.36)

    sun, y = Sun(50, 36, 3.1), wall_line(view)
    top = 0.44 if view.eye_level else 0.2
    sun.bar((-0.02, y, 0), (-0.02, y, 1.2), 0.013)
    sun.bar((-0.7, y, top + 0.04), (0.8, y, top - 0.04), 0.016)
    sun.shade([(-1.2, y, 0), (-0.4, y, 0), (-0.4, y, 1.3), (-1.2, y, 1.3)])
    sun.leaves((0.56, y, top + 0.2), (-1, 0, -0.6), 0.4)
    sun.leaves((0.56, y, 0.04), (-1, 0, 0.5), 0.26)
    sun.leaves((-0.42, -0.2, 0), (1, -0.7, 0), 0.3)
    vase = vase_of_olive((-0.375, y - 0.12, 0), "#e4dccf", 0.18)
    return Stage(sun, 0.36, [wall(view, stone.plaster("#e9e4dc"))], vase)


def linen(view: View) -> Stage:
    sky(0.55)
    x, y = (2 * axis - 1 for axis in coordinates(640))
    # The cloth is smoothed where the product goes and rumpled further out.
    rumpled = ramp(np.hypot(x, y), 0.17, 0.48)
    folds = noise(640, 51, (7, 19), 0.6, stretch=4)
    height = (0.0012 + 0.011 * rumpled) * (np.sqrt(folds**2 + 0.25) - 0.9)
    # Folds show only where they cross the light.
    turn = 0.55 if view.flat else -0.75
    cos, sin = math.cos(turn), math.sin(turn)
    cloth = sheet(x * cos - y * sin, x * sin + y * cos, height, textured(fibre.linen(), turn=8))
    if view.flat:
        return Stage(Sun(135, 33, 2.9, 5), 1, [cloth])
    drape = curtain(-0.9, 0.9, wall_line(view) + 0.04, fibre.linen("#f0ece6"))
    return Stage(Sun(50, 38, 2.3, 9), 1, [drape])


def concrete(view: View) -> Stage:
    sky(0.56)
    cast = textured(stone.concrete())
    floor(cast)
    if view.flat:
        sun = Sun(132, 40, 3.3)
        sun.shade([(-0.7, -0.22, 0), (0.22, 0.7, 0), (-0.7, 0.7, 0)], 0.9)
        sun.leaves((0.52, -0.47, 0), (-1, 0.55, 0), 0.36, PALM)
        return Stage(sun, 0.7)

    sun, y = Sun(55, 38, 3.4), wall_line(view)
    top = 0.62 if view.eye_level else 0.32
    sun.shade([(0.75, y, 0.1), (0.75, y, 1.2), (-0.1, y, top + 0.1)], 1)
    steps = textured(stone.concrete(), upright=True, centre=(0.3, 0.4))
    for step in range(3):
        right = -0.27 - 0.075 * step
        box((-1, y - 0.15, 0.075 * step), (right, y, 0.075 * (step + 1)), steps, 0.001)
    darker = replace(stone.concrete(), colour=0.9 * stone.concrete().colour)
    return Stage(sun, 0.7, [wall(view, darker)])


def slate(view: View) -> Stage:
    sky(0.7, "#ffffff")
    floor(textured(stone.slate(), turn=20))
    sun = Sun(135, 36, 4.2, 7) if view.flat else Sun(42, 38, 4.6, 7)
    # A ring of shade leaves a pool of light round the product and on the wall behind it.
    middle, radius = ((0, 0, 0), 0.36) if view.flat else ((0, 0.1, 0.14), 0.42)
    sun.spotlight(middle, radius, 2.2)
    return Stage(sun, 0.3, [] if view.flat else [wall(view, stone.plaster("#57595c"))])
