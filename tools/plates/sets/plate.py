"""Renders a built set into the files that the compositor reads (see docs/backdrops.md)."""

import json
from dataclasses import dataclass
from pathlib import Path

import bpy
import numpy as np
from PIL import Image

from kit.cycles import trace
from kit.fields import Field, coordinates, linear, paint, ramp
from kit.materials import add_node, set_shader
from kit.shapes import Solid
from sets.stage import FOCAL, Stage, View

GUIDE_SIDE = 512
WALL_SIDE = 1024
SCOUT_SIDE = 96
VISIBLE_CHANGE = 0.06
SEAM = 0.02
ALL_IN_FOCUS = 16
NEAREST = 0.5
"""Depth is stored as NEAREST / depth in 16 bits, which is linear across a plane and packs well."""


@dataclass(frozen=True)
class Quality:
    side: int
    samples: int
    lossless: bool = False


def _picture(pixels: Field) -> Image.Image:
    return Image.fromarray(np.rint(np.clip(pixels[::-1], 0, 1) * 255).astype(np.uint8))


def _resized(picture: Image.Image, side: int) -> Field:
    return np.flipud(np.asarray(picture.resize((side, side), Image.Resampling.BOX)) / 255)


def _shade_share(stage: Stage, lit: Image.Image) -> Image.Image:
    """The share of each place's light that is left when the sun is blocked."""
    strength, stage.sun.lamp.energy = stage.sun.lamp.energy, 0
    shaded = trace(GUIDE_SIDE, 3)
    stage.sun.lamp.energy = strength
    return _picture(linear(shaded) / (linear(_resized(lit, GUIDE_SIDE)) + 1e-4))


def _hide(solids: list[Solid], *, hidden: bool) -> None:
    for solid in solids:
        solid.hide_render = hidden


def _depth_and_walls(stage: Stage) -> tuple[Image.Image, Image.Image]:
    scene = bpy.context.scene
    for solid in scene.objects:
        solid.pass_index = int(solid in stage.walls)
    probe = bpy.data.materials.new("probe")
    tree = probe.node_tree
    measures = {
        0: add_node(tree, "CameraData").outputs["View Z Depth"],
        1: add_node(tree, "ObjectInfo").outputs["Object Index"],
    }
    glow = add_node(tree, "Emission", {0: add_node(tree, "CombineXYZ", measures).outputs[0]})
    scene.view_layers[0].material_override = set_shader(probe, glow)
    scene.render.film_transparent = True
    walls = trace(WALL_SIDE, 4, raw=True, denoise=False) if stage.walls else np.zeros((1, 1, 3))
    scene.camera.data.dof.use_dof = False
    _hide(stage.nap, hidden=True)
    depth = trace(GUIDE_SIDE, 1, raw=True, denoise=False, pixel=0.01)[::-1, :, 0]
    _hide(stage.nap, hidden=False)
    scene.camera.data.dof.use_dof, scene.render.film_transparent = True, False
    scene.view_layers[0].material_override = None
    nearness = np.where(depth > 0, NEAREST / np.maximum(depth, NEAREST), 0)
    return Image.fromarray(np.rint(nearness * 65535).astype(np.uint16)), _picture(walls[..., 1])


def _save(stage: Stage, stem: Path, pixels: Field, quality: Quality) -> Image.Image:
    lit = _picture(pixels)
    lit.save(f"{stem}.webp", quality=86, method=5, lossless=quality.lossless)
    _shade_share(stage, lit).save(f"{stem}.shade.webp", quality=85)
    depth, walls = _depth_and_walls(stage)
    depth.save(f"{stem}.depth.png", optimize=True)
    if stage.walls:
        walls.save(f"{stem}.walls.webp", quality=70)
    return lit


def _add_props(stage: Stage, bare: Field, quality: Quality) -> Field:
    """Renders again only the part of the plate that the props change."""
    without = trace(SCOUT_SIDE, 8)
    _hide(stage.props, hidden=False)
    rows, columns = np.nonzero(np.abs(trace(SCOUT_SIDE, 8) - without).max(2) > VISIBLE_CHANGE)
    low = (np.array([columns.min(), rows.min()]) - 1) / SCOUT_SIDE - 2 * SEAM
    high = (np.array([columns.max(), rows.max()]) + 2) / SCOUT_SIDE + 2 * SEAM
    render = bpy.context.scene.render
    render.border_min_x, render.border_min_y = np.maximum(low, 0)
    render.border_max_x, render.border_max_y = np.minimum(high, 1)
    render.use_border = True
    patch = trace(quality.side, quality.samples)
    render.use_border = False
    x, y = coordinates(quality.side)
    inset = np.minimum(np.minimum(x - low[0], high[0] - x), np.minimum(y - low[1], high[1] - y))
    return paint(bare, patch, ramp(inset, SEAM / 4, 2 * SEAM))


def render_draft(view: View, folder: Path, quality: Quality) -> None:
    _picture(trace(quality.side, quality.samples)).save(folder / f"{view.name}.webp", quality=90)


def render_plate(stage: Stage, view: View, folder: Path, quality: Quality) -> None:
    if bpy.context.scene.camera.data.dof.aperture_fstop >= ALL_IN_FOCUS:
        # With all in focus the denoiser's guides are clean, and filtering them blurs the grain.
        bpy.context.scene.cycles.denoising_prefilter = "NONE"
    _hide(stage.props, hidden=True)
    bare = trace(quality.side, quality.samples)
    lit = _save(stage, folder / view.name, bare, quality)
    if stage.props:
        _save(stage, folder / f"{view.name}-props", _add_props(stage, bare, quality), quality)
    facts = {
        "camera": {
            "position": [round(part, 5) for part in view.position],
            "pitch": view.pitch,
            "tilt": view.tilt,
            "focal": round(FOCAL, 5),
            "axisRow": round(view.axis_row, 5),
        },
        "sun": [round(part, 4) for part in stage.sun.towards],
        "sunWidth": round(stage.sun.lamp.angle, 4),
        "roughness": stage.roughness,
        "middleColour": [int(part) for part in np.median(_resized(lit, 64) * 255, (0, 1))],
        "hasProps": bool(stage.props),
        "hasWalls": bool(stage.walls),
    }
    (folder / f"{view.name}.json").write_text(json.dumps(facts) + "\n")
