"""The camera that figures and scenes share, so that they agree in perspective."""

from typing import Any

import bpy
import numpy as np
from mathutils import Vector

from .geometry import Array, Z, rotation
from .surface import link

CAMERA_DISTANCE = 3.5


def aimed(data: Any, position: Array, target: Array) -> Any:
    item = link(data)
    item.location = position.tolist()
    item.rotation_euler = Vector(target - position).to_track_quat("-Z", "Y").to_euler()
    return item


def add_camera(heights: tuple[float, float], azimuth: float, elevation: float) -> Any:
    """Sees from the lower to the upper height where the figure stands."""
    low, high = heights
    lens = bpy.data.cameras.new("camera")
    lens.sensor_fit, lens.sensor_height = "VERTICAL", 36
    lens.lens = 36 * CAMERA_DISTANCE / (high - low)
    target = (low + high) / 2 * Z
    away = rotation(Z, azimuth) @ [0, -1, np.tan(np.radians(elevation))]
    bpy.context.scene.camera = aimed(lens, target + away * CAMERA_DISTANCE, target)
    bpy.context.view_layer.update()
    return lens
