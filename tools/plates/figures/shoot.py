"""Rendering one figure plate: its picture, its anchors, and the masks that all looks share."""

import json
import tempfile
from pathlib import Path
from typing import Any

import bpy
import numpy as np
from bpy_extras.object_utils import world_to_camera_view
from mathutils import Vector
from PIL import Image, ImageFilter

from kit.cycles import new_scene
from kit.light import sky

from . import materials
from .body import Body
from .camera import add_camera, aimed
from .figure import add_figure, anchors, strike
from .geometry import Array, Z, rotation
from .plates import PLATES, Plate

SAMPLES = 3
MASK_SAMPLES = 2
MASKED_LOOK = "classic"

# Position as the camera sees it, watts, size and colour: a soft key, a fill and a rim.
LIGHTS = (
    ((-2.1, -1.9, 1.3), 122, 1.5, (1, 0.97, 0.93)),
    ((1.6, -2.8, 0.1), 14, 2.5, (0.95, 0.97, 1)),
    ((1.8, 1.6, 1), 50, 1.5, (1, 1, 1)),
)


def _project(scene: Any, points: Array) -> Array:
    """Fractions of the camera's whole view, from its bottom left."""
    return np.array([world_to_camera_view(scene, scene.camera, Vector(p))[:2] for p in points])


def _set_up(plate: Plate, scene: Any, scale: float) -> None:
    low, high = plate.heights
    target, facing = (low + high) / 2 * Z, rotation(Z, plate.azimuth)
    left, right = plate.span
    lens = add_camera(plate.heights, plate.azimuth, plate.elevation)
    lens.shift_x = (left + right) / 2 / (high - low)
    sky(0.18, "#fff9f0")
    scene.world.cycles.sampling_method = "NONE"
    for position, watts, size, colour in LIGHTS:
        light = bpy.data.lights.new("light", "AREA")
        light.energy, light.size, light.color = watts, size, colour
        aimed(light, target + facing @ position, target)
    scene.view_settings.view_transform = "Standard"
    scene.cycles.filter_width, scene.cycles.denoising_quality = 1.3, "FAST"
    scene.render.film_transparent = True
    scene.render.dither_intensity = scene.render.image_settings.compression = 0
    scene.render.resolution_x = round((right - left) * plate.pixels_per_metre * scale)
    scene.render.resolution_y = round((high - low) * plate.pixels_per_metre * scale)


def _develop(scene: Any, samples: int) -> Image.Image:
    scene.cycles.samples = samples
    with tempfile.TemporaryDirectory() as folder:
        scene.render.filepath = str(Path(folder) / "render.png")
        bpy.ops.render.render(write_still=True)
        return Image.open(scene.render.filepath).convert("RGBA")


def _with_smooth_outline(picture: Image.Image) -> Image.Image:
    """The denoiser leaves alpha as noisy as it was, which speckles the outline."""
    soft = picture.convert("RGBa").filter(ImageFilter.GaussianBlur(0.7)).convert("RGBA")
    outline = soft.getchannel("A").point(lambda alpha: 255 * (alpha < 255))
    return Image.composite(soft, picture, outline)


def _masks(scene: Any) -> Image.Image:
    scene.view_layers[0].material_override = materials.parts()
    scene.cycles.use_denoising, scene.cycles.max_bounces = False, 0
    scene.view_settings.view_transform = "Raw"
    picture = _develop(scene, MASK_SAMPLES)
    masks = picture.convert("RGB")
    # Spread past the outline, so that a mask covers every look's soft edge.
    empty = picture.getchannel("A").point(lambda alpha: 255 * (alpha == 0))
    masks.paste(masks.filter(ImageFilter.MaxFilter(5)), mask=empty)
    return masks.point(lambda level: round(level / 17) * 17)


def shoot(body: Body, look: str, name: str, out: Path, scale: float, threads: int) -> None:
    plate = PLATES[name]
    new_scene(threads)
    scene = bpy.context.scene
    pose = strike(body, plate)
    add_figure(pose, plate)
    _set_up(plate, scene, scale)

    folder = out / look
    folder.mkdir(parents=True, exist_ok=True)
    picture = _with_smooth_outline(_develop(scene, SAMPLES))
    picture.save(folder / f"{name}.webp", quality=88, alpha_quality=90)
    places = anchors(pose)
    pixels = (_project(scene, np.array(list(places.values()))) * [1, -1] + [0, 1]) * picture.size
    record = {
        "width": picture.width,
        "height": picture.height,
        "pixelsPerMetre": plate.pixels_per_metre * scale,
        "topHeight": plate.heights[1],
        "anchors": dict(zip(places, pixels.round(1).tolist(), strict=True)),
    }
    (folder / f"{name}.json").write_text(json.dumps(record) + "\n")
    if plate.masks and look == MASKED_LOOK:
        (out / "masks").mkdir(exist_ok=True)
        _masks(scene).save(out / f"masks/{name}.webp", lossless=True)
