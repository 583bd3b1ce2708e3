"""A teak table among plants."""

import numpy as np

from kit.light import Sun, sky
from kit.materials import foliage, textured
from kit.plants import Leaf, Plant
from kit.shapes import Solid
from sets import fibre, vista
from sets.dressing import floor
from sets.stage import Stage, View, open_lens

BROAD = Leaf(0.085, 0.44)
FERN = Leaf(0.062, 0.2)
HAZE = np.array([0.075, 0.08, 0.055])


def _finish(leaves: Plant, ferns: Plant) -> list[Solid]:
    return leaves.finish(foliage("#2a4520", "#7c9a48")) + ferns.finish(
        foliage("#38592a", "#8aa552")
    )


def _plants_behind(view: View) -> None:
    facing = (0, -1, 0.3 if view.eye_level else 1)
    leaves, ferns = Plant(11, facing), Plant(12, facing)
    y, top = 0.62, 0.62 if view.eye_level else 0.3
    leaves.branch((-0.55, y, -0.06), (0.4, 0, 1), 0.36, BROAD)
    leaves.branch((-0.6, y + 0.2, 0.08), (0.6, 0, 0.8), 0.3, BROAD)
    leaves.branch((0.6, y, top), (-1, 0, -0.15), 0.32, BROAD)
    for heading in ((-1, -0.2, 0.5), (-0.6, -0.1, 1), (-0.25, 0, 1)):
        ferns.frond((0.53, y, -0.03), heading, 0.3, FERN)
    _finish(leaves, ferns)


def _plants_overhead(sun: Sun) -> None:
    """Close to the lens, so they blur. Their own shadows would fall where the product lies."""
    open_lens(4)
    leaves, ferns = Plant(11, (0, 0, 1)), Plant(12, (0, 0, 1))
    small = Leaf(0.052, BROAD.width)
    leaves.branch((-0.32, 0.235, 0.36), (1, 0.1, 0.1), 0.21, small)
    leaves.branch((-0.26, 0.3, 0.42), (0, -1, 0.1), 0.18, small)
    leaves.branch((0.31, 0.25, 0.34), (-1, 0, 0.1), 0.15, small)
    for heading in ((-1, 0.2, 0), (-0.7, 0.75, 0.1), (-0.2, 1, 0.05)):
        ferns.frond((0.3, -0.3, 0.32), heading, 0.16, Leaf(0.042, FERN.width))
    for part in _finish(leaves, ferns):
        part.visible_shadow = False
    sun.leaves((-0.42, 0.33, 0), (1, -0.1, 0), 0.3)
    sun.leaves((0.44, -0.28, 0), (-0.5, 1, 0), 0.2)


def build(view: View) -> Stage:
    if not view.flat:
        trees = vista.panorama("forest", 118, 62, 0.8 if view.eye_level else 0.42)
        vista.hang(view, trees * np.array([1.9, 2, 1.55]) + HAZE, 0.02)
    sky(0.8, "#f8fff8")
    sun = Sun(130, 48, 3.2, colour="#fff7e8") if view.flat else Sun(62, 42, 3.5, colour="#fff7e8")
    teak = textured(fibre.boards("#b39a7c", "#5f4a38", 0.5, gap=0.022), centre=(0, 0.09))
    floor(teak, back=2 if view.flat else 0.3 if view.eye_level else 0.5)
    sun.leaves((-0.42, -0.18, 0), (0.8, -0.8, 0), 0.3)
    if view.flat:
        _plants_overhead(sun)
    else:
        _plants_behind(view)
        sun.leaves((0.42, -0.25, 0), (-1, -0.4, 0), 0.25)
    return Stage(sun, 0.5)
