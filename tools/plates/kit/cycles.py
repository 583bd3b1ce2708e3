"""Runs Cycles with settings that suit a CPU."""

import tempfile
from pathlib import Path

import bpy
import numpy as np

from kit.fields import Field
from kit.materials import read_image


def new_scene(threads: int) -> None:
    bpy.ops.wm.read_factory_settings(use_empty=True)
    scene = bpy.context.scene
    scene.render.engine = "CYCLES"
    scene.render.threads_mode, scene.render.threads = "FIXED", threads
    scene.render.use_persistent_data = True
    scene.view_settings.view_transform = "Khronos PBR Neutral"
    cycles = scene.cycles
    cycles.max_bounces, cycles.diffuse_bounces, cycles.glossy_bounces = 3, 2, 1
    cycles.caustics_reflective = cycles.caustics_refractive = False
    cycles.use_adaptive_sampling = cycles.use_light_tree = False
    cycles.denoising_prefilter, cycles.denoising_quality = "ACCURATE", "BALANCED"


def trace(
    side: int, samples: int, *, raw: bool = False, denoise: bool = True, pixel: float = 1.3
) -> Field:
    """A square picture with row 0 at the bottom: scene light if `raw`, else sRGB from 0 to 1."""
    scene = bpy.context.scene
    render, cycles = scene.render, scene.cycles
    render.resolution_x = render.resolution_y = side
    cycles.samples, cycles.use_denoising, cycles.filter_width = samples, denoise, pixel
    render.image_settings.file_format = "OPEN_EXR" if raw else "TARGA_RAW"
    render.image_settings.color_depth = "32" if raw else "8"
    with tempfile.TemporaryDirectory() as folder:
        render.filepath = str(Path(folder) / f"picture{render.file_extension}")
        bpy.ops.render.render(write_still=True)
        return np.array(read_image(render.filepath))
