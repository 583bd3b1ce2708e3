"""A bright flat with a parquet floor."""

import math
import random
from dataclasses import replace

import numpy as np

from kit.fields import coordinates
from kit.light import Sun, sky
from kit.materials import Material, foliage, glowing, plain, textured
from kit.plants import Leaf, Plant
from kit.shapes import Solid, box, drum, lathe, sheet, softened, tube
from sets import fibre, stone, vista
from sets.dressing import curtain, floor, wall, wall_line
from sets.stage import Stage, View, open_lens

FLOOR = -0.6
HOUSE_PALM = Leaf(0.13, 0.11)
ACROSS_THE_ROOM = View("room", 24, 17, 0.94, 8)
"""From above, the real camera would see only floor beyond the table."""


def _sofa() -> None:
    cloth = plain("#d9cfc0", 0.9)
    box((-0.3, 5, FLOOR + 0.12), (2.6, 5.9, -0.12), cloth, 0.08)
    box((-0.3, 5.6, -0.15), (2.6, 5.95, 0.32), cloth, 0.1)
    box((-0.5, 5, FLOOR + 0.12), (-0.25, 5.95, 0.1), cloth, 0.08)
    for left, colour in ((-0.15, "#b57a59"), (0.95, "#76825f"), (1.35, "#f1ebe0")):
        box((left, 5.4, -0.12), (left + 0.48, 5.58, 0.36), plain(colour, 0.9), 0.08)


def _living_room() -> None:
    sky(0.62, "#fffaf4")
    sun = Sun(62, 30, 2.6, 2)
    oak, iron = plain("#a57c50"), plain("#26231f")
    box((-8, -3, FLOOR - 0.1), (8, 8, FLOOR), plain("#b8946a", 0.4))
    box((-8, 6.3, FLOOR), (8, 6.4, 4), plain("#e2dad0"))
    box((-2.5, 6.22, -0.25), (-0.95, 6.3, 2.6), iron)
    for left in (-2.45, -1.7):
        for bottom in (-0.2, 0.6, 1.4):
            box((left, 6.15, bottom), (left + 0.7, 6.2, bottom + 0.75), glowing("#f4f8fb", 1.9))
    box((-1.05, 6, FLOOR), (-0.75, 6.1, 3), plain("#f3eee6", 1), 0.04)
    _sofa()
    for left, bottom, colour in ((0.35, 0.85, "#c58a5c"), (1.1, 0.7, "#55614c")):
        box((left, 6.26, bottom), (left + 0.6, 6.3, bottom + 0.8), oak)
        box((left + 0.03, 6.25, bottom + 0.03), (left + 0.57, 6.3, bottom + 0.77), plain("#f5f1ea"))
        box(
            (left + 0.15, 6.24, bottom + 0.2), (left + 0.45, 6.3, bottom + 0.6), plain(colour), 0.05
        )
    tube([(1.62, 4.6, FLOOR), (1.62, 4.6, 0.2), (1.62, 4.6, 0.9)], 0.014, iron)
    lathe((1.62, 4.6, 0.75), [(0.24, 0), (0.16, 0.3)], glowing("#ffdcae", 1.7), 24)
    chance, tree = random.Random(1), Plant(5, (0, -1, 0.4))
    for _ in range(9):
        heading = (chance.uniform(-0.45, 0.45), chance.uniform(-0.3, 0.3), 1)
        tree.branch((-1.35, 4.6, -0.25), heading, chance.uniform(0.7, 1.35), Leaf(0.22, 0.55), 1)
    tree.finish(foliage("#24421c", "#6d9138"))
    drum((-1.35, 4.6, -0.22), 0.2, 0.4, plain("#c9ab80"), 24)
    for x in (-0.2, 0.75):
        sun.bar((x, 6.3, 0), (x, 6.3, 3), 0.12, 3)


def _potted_palm(x: float, y: float) -> None:
    outline = [(0, 0), (0.06, 0), (0.065, 0.005), (0.085, 0.08), (0.085, 0.13), (0.075, 0.13)]
    softened(lathe((x, y, 0), [*outline, (0.075, 0.11)], plain("#b98b6e", 0.8), 32))
    palm = Plant(3, (0, -1, 0.8))
    for heading in ((-1, -0.2, 0.7), (-0.6, 0, 1), (-0.1, -0.3, 1), (0.6, 0, 1), (-0.3, -1, 0.9)):
        palm.frond((x, y, 0.1), heading, 0.26, HOUSE_PALM)
    drum((x, y, 0.11), 0.078, 0.01, plain("#2c2119", 1), 24)
    palm.finish(foliage("#24421c", "#5f8a33"))


def _braided_rug(x: float, y: float, radius: float) -> None:
    turn, inward = coordinates(700)
    reach, around = radius - 0.17 * inward, math.pi / 2 * turn
    row, across = np.divmod(reach / 0.017, 1)
    plait = np.abs(np.sin(around * radius / 0.006 + 5 * np.abs(across - 0.5) + 2.4 * row))
    height = np.sqrt(np.sin(math.pi * across)) * (0.004 + 0.003 * plait)
    wool = textured(fibre.linen("#eee5d6"))
    sheet(x + reach * np.cos(around), y + reach * np.sin(around), height + 0.0005, wool)


def _table(view: View) -> Stage:
    _living_room()
    if view.eye_level:
        vista.hang(view, vista.photograph_and_clear(), 0.022)
    else:
        vista.hang(view, vista.photograph_from(ACROSS_THE_ROOM), 0.02)
    sky(0.68)
    oak = textured(fibre.boards("#bb9c78", "#6e5138", 0.26))
    floor(oak, back=0.34 if view.eye_level else 0.5)
    if view.eye_level:
        return Stage(Sun(55, 36, 3.2, 3), 0.26)
    sun = Sun(55, 36, 3.4, 2)
    sun.bar((-0.6, -0.1, 0), (0.1, -0.62, 0), 0.03)
    return Stage(sun, 0.26)


def _parquet_from_overhead() -> Stage:
    sky(0.62)
    floor(textured(fibre.herringbone(), turn=45))
    sun = Sun(128, 40, 2.7)
    sun.bar((-0.7, -0.16, 0), (0.2, 0.7, 0), 0.03, 1.6)
    sun.bar((0.1, -0.62, 0), (0.7, -0.05, 0), 0.16, 1.6)
    _braided_rug(-0.55, -0.55, 0.4)
    palm = Plant(8, (0, 0, 1))
    for heading in ((-1, -0.2, 0.1), (-0.7, -0.7, 0.25), (-0.2, -1, 0.1)):
        palm.frond((0.4, 0.4, 0.05), heading, 0.24, HOUSE_PALM)
    return Stage(sun, 0.36, props=palm.finish(foliage("#24421c", "#5f8a33")))


def build(view: View) -> Stage:
    return _parquet_from_overhead() if view.flat else _table(view)


def _panelling(y: float, paint: Material) -> list[Solid]:
    """Picture-frame mouldings, which tell the eye that the wall is a room's height."""
    rails = []
    for left in (-0.63, -0.19, 0.25):
        right = left + 0.38
        for low, high in ((0.065, 0.2), (0.24, 0.9)):
            for x in (left, right):
                rails.append(box((x - 0.004, y - 0.005, low), (x + 0.004, y, high), paint))
            for z in (low, high):
                start, end = (left - 0.004, y - 0.0051, z - 0.004), (right + 0.004, y, z + 0.004)
                rails.append(box(start, end, paint))
    return rails


def build_floor(view: View) -> Stage:
    """A corner of the same flat, for furniture and other things too large for its table."""
    sky(0.62)
    sun, y = Sun(52, 36, 2.9), wall_line(view)
    skirting = plain("#f4f1ec", 0.4)
    if view.eye_level:
        open_lens(14)
        floor(textured(replace(fibre.herringbone(), metres=0.75), turn=45))
        box((-2, y - 0.007, 0), (2, y, 0.036), skirting, 0.003)
        drape = curtain(-1.4, -0.6, 2 * y - 0.07, replace(fibre.linen("#f5f2ec"), metres=0.4))
        drape.scale = (0.5, 0.5, 1)
        sun.bar((0.14, y, 0), (0.14, y, 1), 0.012)
        sun.bar((-0.7, y, 0.56), (0.8, y, 0.44), 0.012)
        sun.leaves((0.56, y, 0.66), (-1, 0, -0.5), 0.3, Leaf(0.04, 0.36))
        paint = plain("#e2ded6", 0.7)
        walls = [box((-2, y, -0.2), (2, y + 0.1, 1.4), paint), *_panelling(y, paint)]
        return Stage(sun, 0.36, walls)

    floor(textured(fibre.herringbone(), turn=45))
    box((-2, y - 0.012, 0), (2, y, 0.06), skirting, 0.004)
    curtain(-0.85, -0.33, y - 0.06, fibre.linen("#f5f2ec"))
    sun.bar((0.1, y, 0), (0.1, y, 1), 0.016)
    sun.bar((-0.6, -0.1, 0), (0.1, -0.62, 0), 0.03)
    _potted_palm(0.42, y - 0.14)
    return Stage(sun, 0.36, [wall(view, stone.plaster("#dedbd2"))])
