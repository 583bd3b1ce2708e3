"""What lies far behind the product: made small, blurred once, and hung behind the set.

The surface can then stay as sharp as the product, which no single aperture would allow.
"""

import math
from pathlib import Path

import bpy
import numpy as np
from mathutils import Vector

from kit.cycles import trace
from kit.fields import Field, coordinates, lens_blur
from kit.materials import add_node, read_image, set_shader, to_image
from kit.shapes import mesh
from sets.stage import FOCAL, View, place_camera

SIDE = 640
BRIGHTEST = 30


def panorama(name: str, heading: float, field_of_view: float, horizon_row: float) -> Field:
    """A view into one of the CC0 panoramas that come with Blender. Angles are in degrees."""
    folder = Path(bpy.utils.system_resource("DATAFILES")) / "studiolights/world"
    whole = read_image(str(folder / f"{name}.exr"))
    height, width = whole.shape[:2]
    x, y = coordinates(SIDE)
    spread = 2 * math.tan(math.radians(field_of_view / 2))
    right, up = (x - 0.5) * spread, (y - 1 + horizon_row) * spread
    columns = (heading / 360 + np.arctan(right) / math.tau) * width
    rows = (0.5 + np.arctan(up / np.hypot(1, right)) / math.pi) * height
    return np.asarray(whole[rows.astype(int), columns.astype(int) % width]).clip(0, BRIGHTEST)


def photograph_and_clear() -> Field:
    """Renders all that has been built so far, then removes it."""
    picture = trace(SIDE, 6, raw=True)
    for solid in list(bpy.context.scene.objects):
        if solid.type != "CAMERA":
            bpy.data.objects.remove(solid)
    return picture


def photograph_from(view: View) -> Field:
    """The same, through another camera than the plate's."""
    scene = bpy.context.scene
    own_camera = scene.camera
    place_camera(view)
    picture = photograph_and_clear()
    scene.camera = own_camera
    return picture


def hang(view: View, picture: Field, blur: float) -> None:
    """Fills the frame behind the set. It shows in reflections but neither lights nor shades."""
    distance = 4
    side, top = distance / FOCAL, view.axis_row
    corners = [(x * side, (top - row) * side, -distance) for x, row in _OVERSIZED]
    camera = bpy.context.scene.camera.matrix_basis
    material = bpy.data.materials.new("vista")
    image = to_image(lens_blur(picture, blur))
    lookup = add_node(material.node_tree, "TexImage", image=image, extension="MIRROR")
    set_shader(material, add_node(material.node_tree, "Emission", {0: lookup.outputs[0]}))
    card = mesh([camera @ Vector(corner) for corner in corners], [range(4)], material)
    for corner, (x, row) in zip(card.data.uv_layers.new().data, _OVERSIZED, strict=True):
        corner.uv = (x + 0.5, 1 - row)
    card.visible_diffuse = card.visible_shadow = False


_OVERSIZED = ((-0.8, 1.2), (0.8, 1.2), (0.8, -0.5), (-0.8, -0.5))
