"""The scenes behind the figure, which stands at the origin. The light comes from the left."""

from pathlib import Path

import bpy
import numpy as np
from PIL import Image, ImageFilter

from kit.cycles import new_scene, trace
from kit.light import PALM, Sun, sky
from kit.materials import Material, add_node, foliage, glowing, plain, set_shader
from kit.plants import OLIVE, Leaf, Plant
from kit.shapes import ball, box, lathe, sheet, softened, tube

from .camera import CAMERA_DISTANCE, add_camera, aimed
from .geometry import Array

SIDE = 1024
SAMPLES = 6

# Heights in view, the camera's elevation and its f-number. The compositor knows the heights too.
VIEWS = {"wall": ((0.1, 2.5), 0, 0.6), "floor": ((-0.25, 1.15), 3, 1.8)}


def _paint(colour: str, roughness: float) -> Material:
    """A wall's surface, which a brand's colour may replace."""
    material = plain(colour, roughness)
    material.pass_index = 1
    return material


def _studio() -> None:
    sky(0.62)
    turn = np.linspace(0, np.pi / 2, 16)
    depth = np.r_[-3, 0.7 + 0.5 * np.sin(turn), 1.2][:, None]
    height = np.r_[0, 0.5 - 0.5 * np.cos(turn), 4][:, None]
    sheet(np.array([[-5, 5]]), depth, height, _paint("#d8d0c5", 0.9))
    sun = Sun(52, 30, 2.1, width=7)
    sun.shade([(-0.4, 1.2, 3.6), (5, 1.2, 3.6), (5, 1.2, 0.3), (1.2, 1.2, 0.3)], 2.8)
    sun.shade([(-2.2, 1.2, 3.6), (-5, 1.2, 3.6), (-5, 1.2, 0.3), (-0.6, 1.2, 0.3)], 2.8)


def _courtyard() -> None:
    sky(0.66, "#f4f4ff")
    plaster = _paint("#ddccb6", 0.9)
    box((-5, 1.3, 0), (-1.15, 1.6, 4), plaster)
    box((-0.25, 1.3, 0), (5, 1.6, 4), plaster)
    turn = np.linspace(0, np.pi, 32)[None, :]
    arch = 1.75 + 0.45 * np.sin(turn)
    depth, height = np.array([[1.6], [1.3], [1.3]]), np.vstack([arch, arch, arch * 0 + 4])
    sheet(-0.7 - 0.45 * np.cos(turn), depth, height, plaster).data.shade_flat()
    box((-7, 5.2, 0), (3, 5.4, 5), plain("#f0e2cf", 0.9))
    box((-7, -3, -0.1), (5, 6, -0.004), plain("#a9957d"))
    for row in range(-4, 5):
        for column in range(-3, 3):
            x, y = column * 0.6 + row % 2 * 0.3, row * 0.6
            stone = ("#d5c4ab", "#cfbca1", "#dacab3")[(row * 2 + column) % 3]
            box((x, y, -0.05), (x + 0.59, y + 0.59, 0), plain(stone, 0.8))

    pot = [(0, 0), (0.13, 0), (0.14, 0.02), (0.23, 0.3), (0.19, 0.46), (0.22, 0.5), (0.17, 0.5)]
    softened(lathe((0.74, 1, 0), pot, plain("#a47c63", 0.8)))
    tube([(0.74, 1, 0.4), (0.71, 1, 0.9), (0.79, 1, 1.3), (0.76, 1, 1.7)], 0.016, plain("#6b5b45"))
    plants = Plant(3, (-0.3, -1, 0.3))
    for turn_index in range(22):
        heading = (np.cos(turn_index * 2.4), 0.4 * np.sin(turn_index * 2.4), 0.9)
        plants.branch((0.76, 1, 1.05 + 0.03 * turn_index), heading, 0.6, OLIVE)
    for centre in ((-1.7, 3.8, 0.6), (-1.1, 4, 1.1), (-1.9, 4, 1.7)):
        plants.bush(centre, 0.6, 700, Leaf(0.16, 0.4))
    plants.finish(foliage("#45562f", "#8b9a62"))
    sun = Sun(50, 38, 3.1, width=1.2, colour="#fff1dc")
    for heading in ((-1, 0, -0.9), (-0.35, 0, -1), (-1, 0, -0.35)):
        sun.leaves((1.2, 1.3, 3.1), heading, 1.7, PALM, 1.6)
    sun.leaves((1.2, 1.3, 0.2), (-1, 0, 0.45), 1.3, PALM, 1.6)
    sun.leaves((-1, 0.9, 0), (1, -0.5, 0), 1.1, PALM, 1.5)


def _salon() -> None:
    sky(0.7)
    paint = _paint("#5f777a", 0.5)
    box((-5, 1.3, 0), (5, 1.5, 4), paint)
    box((-5, 1.27, 0), (5, 1.3, 0.16), paint, 0.01)
    box((-5, 1.265, 0.86), (5, 1.3, 0.92), paint, 0.015)
    for left in (-2.3, -1.38, -0.46, 0.46, 1.38):
        for low, high in ((0.26, 0.76), (1.04, 2.7)):
            x0, x1 = left + 0.07, left + 0.85
            for x in (x0, x1 - 0.035):
                box((x, 1.275, low), (x + 0.035, 1.3, high), paint, 0.012)
            for z in (low, high - 0.035):
                box((x0, 1.276, z), (x1, 1.3, z + 0.035), paint, 0.012)
    for board in range(-14, 14):
        oak = ("#a08468", "#94785e", "#ab8f72", "#9a7d62")[board * board % 7 % 4]
        box((board * 0.16, -3, -0.02), (board * 0.16 + 0.158, 1.3, 0), plain(oak, 0.38))
    box((-5, -3, -0.03), (5, 1.3, -0.002), plain("#3a2d22"))
    brass = plain("#c9a05a", 0.3, 1)
    for x in (-0.92, 0.92):
        tube([(x, 1.3, 1.62), (x, 1.16, 1.58), (x, 1.16, 1.78)], 0.009, brass)
        ball((x, 1.16, 1.83), 0.065, glowing("#ffdcae", 2.6))
        lamp = bpy.data.lights.new("sconce", "POINT")
        lamp.energy, lamp.color, lamp.use_shadow = 4, (1, 0.68, 0.38), False
        aimed(lamp, np.array([x, 1.1, 1.83]), np.zeros(3))
    sun = Sun(55, 24, 3.2, width=3.5, colour="#ffecd2")
    sun.shade([(0.75, 1.3, -1), (6, 1.3, -1), (6, 1.3, 5), (0.75, 1.3, 5)], 2)
    sun.bar((-0.2, 1.3, 3.5), (-0.2, 1.3, 0), 0.09, 2)
    sun.bar((-3, 1.3, 3.1), (1, 1.3, 1.3), 0.08, 2)


SCENES = {"studio": _studio, "courtyard": _courtyard, "salon": _salon}


def _show_only_paint() -> None:
    scene = bpy.context.scene
    scene.cycles.max_bounces = 0
    scene.render.film_transparent = True
    for material in bpy.data.materials:
        glow = add_node(material.node_tree, "Emission", {0: (1, 1, 1, 1), 1: material.pass_index})
        set_shader(material, glow)


def _save(pixels: Array, file: Path, side: int, blur: float = 0) -> None:
    picture = Image.fromarray(np.rint(np.clip(pixels[::-1], 0, 1) * 255).astype(np.uint8))
    picture.resize((side, side)).filter(ImageFilter.GaussianBlur(blur)).save(file, quality=94)


def render_scene(name: str, out: Path, scale: float, threads: int) -> None:
    folder = out / "scenes"
    folder.mkdir(parents=True, exist_ok=True)
    for view, (heights, elevation, f_number) in VIEWS.items():
        new_scene(threads)
        SCENES[name]()
        focus = add_camera(heights, 0, elevation).dof
        focus.use_dof, focus.focus_distance, focus.aperture_fstop = True, CAMERA_DISTANCE, f_number
        side = round(SIDE * scale)
        _save(trace(side, SAMPLES), folder / f"{name}-{view}.webp", side)
        _show_only_paint()
        walls = trace(side // 2, SAMPLES, raw=True, denoise=False)
        _save(walls, folder / f"{name}-{view}.walls.webp", side, blur=side / 400)
