"""A dune above the sea."""

import numpy as np

from kit.fields import coordinates, noise, paint, ramp
from kit.light import PALM, Sun, sky
from kit.materials import textured
from kit.shapes import sheet
from sets import shore, stone, vista
from sets.stage import Stage, View, open_lens


def _sea(view: View, horizon_row: float, blur: float) -> None:
    sea = vista.panorama("sunset", 172, 52, horizon_row)
    below_horizon = ramp(coordinates(vista.SIDE)[1], 1 - horizon_row, 0.9 - horizon_row)
    grade = paint(np.array([0.5, 0.61, 0.66]), np.array([0.58, 0.88, 1]), below_horizon)
    vista.hang(view, sea * grade, blur)


def _dune() -> None:
    x, y = coordinates(200)
    x, y = 3 * x - 1.5, 2.2 * y - 1
    hummocks = 0.011 * noise(200, 67, (3, 14), 1.5) * ramp(np.hypot(x, y), 0.3, 0.8)
    sheet(x, y, hummocks - 0.1 * ramp(y, 0.65, 1.3), textured(stone.sand()))


def _at_eye_level(view: View) -> Stage:
    _sea(view, view.axis_row, 0.011)
    _dune()
    sun = Sun(62, 33, 3, colour="#fff6ea")
    sun.leaves((-0.5, -0.3, 0), (1, -0.25, 0), 0.36, PALM)
    return Stage(sun, 1)


def _from_above(view: View) -> Stage:
    _sea(view, 0.1, 0.011)
    open_lens(5)
    x, y = coordinates(shore.GROUND_SIDE)
    x, y = 1.5 * x - 0.75, 1.5 * y - 0.45
    crest = y + 0.1 * x + 0.03 * np.sin(6 * x + 1)
    hummocks = 0.006 * noise(shore.GROUND_SIDE, 67, (3, 9), 1.5) * ramp(y, 0.2, 0.55)
    fall = 2.2 * np.maximum(crest - 0.5, 0) ** 2
    sheet(x, y, shore.ripples(x, y, 0.95) + hummocks - fall, textured(shore.grains()))
    shore.marram([(-0.5, 0.62, -0.02), (-0.42, 0.72, -0.09), (0.54, 0.56, -0.03)])
    sun = Sun(66, 33, 3.1, colour="#fff6ea")
    sun.leaves((-0.5, -0.2, 0), (1, -0.5, 0), 0.3, PALM)
    return Stage(sun, 1)


def _flat() -> Stage:
    x, y = (1.1 * axis - 0.55 for axis in coordinates(shore.GROUND_SIDE))
    sheet(x, y, shore.ripples(x, y, -0.95), textured(shore.grains()))
    sun = Sun(130, 34, 3.1, colour="#fff8ef")
    sun.leaves((0.52, -0.47, 0), (-1, 0.5, 0), 0.36, PALM)
    finds = [
        shore.cockle((-0.305, 0.275, 0.003), 0.056, -0.7, "#c08a68"),
        shore.cockle((-0.205, 0.325, 0.003), 0.032, 2.7, "#b9a08c"),
        shore.pebble((-0.315, 0.225, 0.002), 0.03, 0.9, "#a9a39b"),
        shore.pebble((-0.278, 0.222, 0.002), 0.017, 2.4, "#e9e3d9"),
    ]
    return Stage(sun, 1, props=finds)


def build(view: View) -> Stage:
    sky(0.6, "#eef5ff")
    if view.flat:
        return _flat()
    return _at_eye_level(view) if view.eye_level else _from_above(view)
