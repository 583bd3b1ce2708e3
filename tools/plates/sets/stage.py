"""The three cameras, and what a set's builder is given and hands back."""

import math
from dataclasses import dataclass, field
from typing import Any

import bpy

from kit.light import Sun
from kit.shapes import Solid

SPAN = 0.72
"""Metres across a plate at the product."""
FOCAL = 70 / 36
"""In plate widths."""
DISTANCE = SPAN * FOCAL


@dataclass(frozen=True)
class View:
    name: str
    pitch: float
    """How steeply the camera looks at the product, in degrees."""
    tilt: float
    """At eye level the lens shifts instead of tilting, so that walls stay upright."""
    origin_row: float
    f_stop: float

    @property
    def eye_level(self) -> bool:
        return self.tilt == 0

    @property
    def flat(self) -> bool:
        return self.tilt == 90

    @property
    def axis_row(self) -> float:
        return self.origin_row - FOCAL * math.tan(math.radians(self.pitch - self.tilt))

    @property
    def position(self) -> tuple[float, float, float]:
        pitch = math.radians(self.pitch)
        return 0, -DISTANCE * math.cos(pitch), DISTANCE * math.sin(pitch)


# The eye-level row must stay equal to PLATE_BASELINE in packages/contract.
VIEWS = (
    View("eyeLevel", 9, 0, 0.76, 7),
    View("above", 35, 35, 0.7, 8),
    View("flatLay", 90, 90, 0.5, 22),
)


@dataclass
class Stage:
    sun: Sun
    roughness: float
    """Of the surface under the product, which decides how much of it is mirrored."""
    walls: list[Solid] = field(default_factory=list)
    """What a brand's colour may paint."""
    props: list[Solid] = field(default_factory=list)
    """Things of a known size. A set that has any is also rendered without them."""
    nap: list[Solid] = field(default_factory=list)
    """What is too fine for the depth map, which holds the ground under it instead."""


def place_camera(view: View) -> Any:
    lens = bpy.data.cameras.new("camera")
    lens.lens, lens.shift_y = FOCAL * 36, view.axis_row - 0.5
    lens.dof.use_dof, lens.dof.aperture_fstop = True, view.f_stop
    lens.dof.focus_distance = DISTANCE * math.cos(math.radians(view.pitch - view.tilt))
    camera = bpy.context.scene.camera = bpy.data.objects.new("camera", lens)
    camera.location = view.position
    camera.rotation_euler = (math.radians(90 - view.tilt), 0, 0)
    bpy.context.scene.collection.objects.link(camera)
    return camera


def open_lens(f_stop: float) -> None:
    """Throws what is nearer or further than the product out of focus."""
    bpy.context.scene.camera.data.dof.aperture_fstop = f_stop
