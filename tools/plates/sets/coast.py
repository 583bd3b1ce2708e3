"""Sand at the water's edge."""

import math
from dataclasses import replace

import numpy as np

from kit.fields import coordinates, noise, paint, ramp, shade
from kit.light import PALM, Sun, sky
from kit.materials import Texture, textured
from kit.shapes import mesh, sheet
from sets import stone, vista
from sets.dressing import floor
from sets.stage import Stage, View, open_lens

DEEP_WATER = "#63a5b0"


def _surf(start: float) -> Texture:
    """The sand's own tile, with a spent wave painted on it from y = `start` onwards."""
    sand, size = stone.sand(), stone.SIZE
    assert sand.relief is not None
    _, row = coordinates(size)
    out = ((row - 0.5 - start / sand.metres) % 1) * sand.metres
    scallops = np.abs(noise(size, 61, (2, 7), 1, stretch=0.8))
    past_edge = out - 0.125 + 0.03 * scallops + 0.0022 * noise(size, 62, (15, 200), 1.3)
    wet = ramp(past_edge, -0.035, -0.02) * ramp(out, 0, 0.02)
    water = ramp(past_edge, 0, 0.002)

    # Foam gathers where two noises cross zero, in a net that thins away from the wave's lip.
    net = np.minimum(*(np.abs(noise(size, seed, (14, 170), 1.9, 1.5)) for seed in (63, 64)))
    lip = np.exp(-np.maximum(past_edge, 0) / 0.03)
    second_wave = np.exp(-(((past_edge - 0.38 + 0.04 * scallops) / 0.06) ** 2))
    body = 1.3 * lip + 0.65 * second_wave + 0.2 * np.exp(-out / 0.3)
    bubbles = noise(size, 65, (120, 700), 0.4)
    foam = water * ramp(body * (1 + 0.3 * bubbles) - net, -0.1, 0.75) * ramp(out, 1.1, 0.7)
    swell = noise(size, 66, (10, 60), 1.4, stretch=2)

    colour = shade(sand.colour, -0.13 * wet)
    colour = paint(colour, "#a5d0c6", water * (0.15 + 0.8 * ramp(past_edge, -0.03, 0.2)))
    colour = paint(colour, DEEP_WATER, ramp(past_edge + 0.03 * swell, 0.08, 0.75))
    relief = sand.relief * (1 - wet) + water * (0.0007 * swell + 0.00025 * foam)
    return replace(
        sand, colour=paint(colour, "#fdfdfb", foam), relief=relief, roughness=0.9 - 0.6 * wet
    )


def _dune() -> None:
    x, y = coordinates(200)
    x, y = 3 * x - 1.5, 2.2 * y - 1
    hummocks = 0.011 * noise(200, 67, (3, 14), 1.5) * ramp(np.hypot(x, y), 0.3, 0.8)
    sheet(x, y, hummocks - 0.1 * ramp(y, 0.65, 1.3), textured(stone.sand()))


def build(view: View) -> Stage:
    sky(0.6, "#eef5ff")
    if view.eye_level:
        sea = vista.panorama("sunset", 172, 52, view.axis_row)
        below_horizon = ramp(coordinates(vista.SIDE)[1], 1 - view.axis_row, 0.9 - view.axis_row)
        grade = paint(np.array([0.5, 0.61, 0.66]), np.array([0.58, 0.88, 1]), below_horizon)
        vista.hang(view, sea * grade, 0.011)
        _dune()
        sun = Sun(62, 33, 3, colour="#fff6ea")
        sun.leaves((-0.5, -0.3, 0), (1, -0.25, 0), 0.36, PALM)
        return Stage(sun, 1)

    start, turn = (0.22, 38) if view.flat else (0.7, 0)
    floor(textured(stone.sand(), turn=-turn))
    corners = [(-2, start), (2, start), (2, start + 1.19), (-2, start + 1.19)]
    surf = textured(_surf(start), turn=-turn)
    water = mesh([(x, y, 0.0001) for x, y in corners], [range(4)], surf)
    water.rotation_euler[2], water.visible_shadow = math.radians(turn), False
    water.visible_diffuse = False
    sun = Sun(128, 40, 2.6, colour="#fff8ef") if view.flat else Sun(58, 38, 2.8, colour="#fff8ef")
    if view.flat:
        sun.leaves((0.52, -0.47, 0), (-1, 0.5, 0), 0.36, PALM)
    else:
        open_lens(2.6)
        sun.leaves((-0.5, -0.2, 0), (1, -0.5, 0), 0.3, PALM)
    return Stage(sun, 1)
