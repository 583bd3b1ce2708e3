"""A mown lawn under trees."""

import numpy as np

from kit.light import Sun, sky
from kit.materials import plain
from kit.shapes import box
from kit.turf import Plot, turf
from sets import vista
from sets.stage import Stage, View, open_lens

PLOTS = {
    "eyeLevel": Plot(-0.85, 1.9, 0.5, 1.9),
    "above": Plot(-0.45, 2.1, 0.7, 1.9),
    "flatLay": Plot(-0.42, 0.42, 0.85, 0.85),
}
HEIGHT = 0.026
HAZE = np.array([0.075, 0.08, 0.055])


def build(view: View) -> Stage:
    plot = PLOTS[view.name]
    if view.eye_level:
        trees = vista.panorama("forest", 40, 62, 0.61)
        vista.hang(view, trees * np.array([1.9, 2, 1.5]) + HAZE, 0.02)
    if not view.flat:
        open_lens(3.2 if view.eye_level else 4)
    sky(1, "#f8fff8")
    sun = Sun(130 if view.flat else 62, 50, 4.6, width=2, colour="#fff7e8")
    box((-2, plot.near, -0.01), (2, plot.far, 0), plain("#4d5a26", 1))
    sun.leaves((-0.44, -0.25, 0), (0.8, -0.5, 0), 0.3)
    sun.leaves((0.55, 0.4, 0), (-1, 0.2, 0), 0.35)
    return Stage(sun, 1, nap=turf(plot, HEIGHT))
