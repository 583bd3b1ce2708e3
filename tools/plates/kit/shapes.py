"""Simple solids, in metres."""

import math
from collections.abc import Sequence
from typing import Any

import bpy
import numpy as np
from mathutils import Matrix

from kit.fields import Field
from kit.materials import Material

Solid = Any
Point = tuple[float, float, float]


def mesh(points: Sequence[Any], faces: Sequence[Sequence[int]], material: Material) -> Solid:
    data = bpy.data.meshes.new("mesh")
    data.from_pydata(points, [], faces)
    data.materials.append(material)
    data.shade_smooth()
    solid = bpy.data.objects.new("mesh", data)
    bpy.context.scene.collection.objects.link(solid)
    return solid


def sheet(x: Field, y: Field, z: Field, material: Material) -> Solid:
    """A surface through a grid of points."""
    points = np.stack(np.broadcast_arrays(x, y, z), -1)
    index = np.arange(points[..., 0].size).reshape(points.shape[:2])
    faces = np.stack([index[:-1, :-1], index[:-1, 1:], index[1:, 1:], index[1:, :-1]], -1)
    return mesh(points.reshape(-1, 3).tolist(), faces.reshape(-1, 4).tolist(), material)


def box(low: Point, high: Point, material: Material, bevel: float = 0.002) -> Solid:
    bpy.ops.mesh.primitive_cube_add(size=1, location=(0, 0, 0))
    solid = bpy.context.object
    centre, size = np.add(low, high) / 2, np.subtract(high, low)
    solid.data.transform(Matrix.Translation(centre) @ Matrix.Diagonal((*size, 1)))
    solid.data.materials.append(material)
    rounding = solid.modifiers.new("bevel", "BEVEL")
    rounding.width, rounding.segments = bevel, 3
    return solid


def lathe(
    at: Point, profile: Sequence[tuple[float, float]], material: Material, sides: int = 96
) -> Solid:
    """Turns a profile of (radius, height) pairs about the vertical."""
    radius, height = np.array(profile).T[..., None]
    turn = np.linspace(0, math.tau, sides + 1)[None, :]
    solid = sheet(
        at[0] + radius * np.cos(turn), at[1] + radius * np.sin(turn), at[2] + height, material
    )
    solid.modifiers.new("weld", "WELD").merge_threshold = 1e-5
    return solid


def softened(solid: Solid) -> Solid:
    solid.modifiers.new("soften", "SUBSURF").render_levels = 2
    return solid


def drum(top: Point, radius: float, height: float, material: Material, sides: int = 192) -> Solid:
    edge = min(0.003, height / 5)
    profile = [
        (0, -height),
        (radius - edge, -height),
        (radius, edge - height),
        (radius, 2 * edge - height),
        (radius, -2 * edge),
        (radius, -edge),
        (radius - 0.3 * edge, -0.3 * edge),
        (radius - edge, 0),
        (radius - 2 * edge, 0),
        (0, 0),
    ]
    return lathe(top, profile, material, sides)


def ball(centre: Point, radius: float, material: Material) -> Solid:
    arc = np.linspace(0, math.pi, 9)
    profile = [(radius * math.sin(turn), -radius * math.cos(turn)) for turn in arc]
    return lathe(centre, profile, material, 12)


def tube(path: Sequence[Point], radius: float, material: Material) -> Solid:
    """A round bar that curves smoothly along a path."""
    curve = bpy.data.curves.new("tube", "CURVE")
    curve.dimensions, curve.bevel_depth, curve.bevel_resolution = "3D", radius, 4
    spline = curve.splines.new("NURBS")
    spline.points.add(len(path) - 1)
    for knot, point in zip(spline.points, path, strict=True):
        knot.co = (*point, 1)
    spline.use_endpoint_u, spline.order_u = True, 3
    curve.materials.append(material)
    solid = bpy.data.objects.new("tube", curve)
    bpy.context.scene.collection.objects.link(solid)
    return solid


def shadow_only(solid: Solid) -> Solid:
    solid.visible_camera = solid.visible_glossy = solid.visible_diffuse = False
    return solid
