"""Painted stone, plaster and sand."""

import math
from functools import cache

import numpy as np

from kit.fields import Field, coordinates, noise, paint, ramp, shade, srgb
from kit.materials import Texture

SIZE = 2560


def _veins(seed: int, across: int, down: int, wander: float) -> Field:
    """Distance to the nearest of a family of wandering lines, in line spacings."""
    x, y = coordinates(SIZE)
    phase = across * x + down * y + wander * noise(SIZE, seed, (1.5, 400), 2.45)
    return np.asarray(np.abs(phase % 1 - 0.5))


@cache
def marble() -> Texture:
    cloud, grit = noise(SIZE, 1, (3, 500), 1.35), noise(SIZE, 2, (30, 900), 0.9)
    colour = paint("#f3f1ed", "#d3d2d1", 0.3 * ramp(cloud, -0.6, 2.8))
    for seed, across, down, wander, width, vein, depth in (
        (10, 7, -6, 0.3, 0.035, "#bcbbbb", 0.27),
        (20, 1, -3, 0.1, 0.005, "#b3a894", 0.42),
        (30, 2, -2, 0.085, 0.0075, "#959496", 0.6),
    ):
        distance = _veins(seed, across, down, wander)
        swell = noise(SIZE, seed + 1, (3, 60), 1.7)
        core = np.exp(-distance / (width * np.exp(0.4 * swell + 0.3 * grit)))
        halo = np.exp(-distance / (width * 9)) * ramp(cloud + 0.5 * grit, -1.5, 2)
        colour = paint(colour, vein, depth * ramp(swell, -1.8, 1) * (core + 0.45 * halo))
    return Texture(shade(colour, 0.004 * grit), 1.15, 0.11, specular=0.5)


@cache
def plaster(colour: str) -> Texture:
    size = SIZE // 2
    wash, tooth = noise(size, 3, (3, 200), 1.4), noise(size, 4, (40, 420), 0.8)
    relief = 0.00009 * tooth + 0.00022 * ramp(noise(size, 5, (6, 120), 1.7), -0.2, 0.2)
    return Texture(shade(srgb(colour), 0.008 * wash + 0.005 * tooth), 1.1, 0.9, relief, 0.15)


@cache
def concrete() -> Texture:
    stain, sand = noise(SIZE, 6, (2, 500), 1.25), noise(SIZE, 7, (150, 1100), 0.3)
    trowel = noise(SIZE, 8, (5, 200), 1.3, stretch=4)
    pits = ramp(noise(SIZE, 9, (60, 260), 0.8) + 0.45 * noise(SIZE, 10, (4, 20)), 2.9, 3.4)
    colour = shade(srgb("#c3c1bf"), 0.019 * stain + 0.009 * trowel + 0.02 * sand)
    relief = 0.00002 * sand - 0.0007 * pits
    return Texture(paint(colour, "#73716d", 0.7 * pits), 1.2, 0.7, relief, 0.3)


@cache
def slate() -> Texture:
    beds = 1.0 * noise(SIZE, 11, (2, 300), 2.25, stretch=2.2)
    layer = np.floor(beds)
    grain = noise(SIZE, 12, (60, 1000), 0.6, stretch=2)
    change = 0.04 * np.sin(layer * 12.9) + 0.025 * noise(SIZE, 13, (4, 300), 1.2) + 0.04 * grain
    relief = 0.0005 * (layer + ramp(beds - layer, 0.85, 1)) + 0.00003 * grain
    return Texture(shade(srgb("#585a5d"), change), 1.15, 0.55, relief, 0.35)


@cache
def sand() -> Texture:
    x, y = coordinates(SIZE)
    grains, clumps = noise(SIZE, 14, (300, 1300), 0), noise(SIZE, 15, (25, 300), 1.1)
    phase = 7 * x + 16 * y + 0.3 * noise(SIZE, 16, (2, 9), 1.5)
    ripples = np.sin(math.tau * phase) * ramp(noise(SIZE, 17, (2, 6)), -1.4, 1.4)
    colour = shade(srgb("#e4d2b6"), 0.04 * grains + 0.008 * clumps)
    colour = paint(colour, "#8d7a62", 0.7 * ramp(-grains, 2.4, 3))
    relief = 0.0006 * ripples + 0.00022 * clumps + 0.0016 * noise(SIZE, 18, (4, 22), 1.5)
    return Texture(colour, 1.2, 0.9, relief, 0.1)
