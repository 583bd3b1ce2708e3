"""Meshes and strands as arrays, and their way into Blender."""

from dataclasses import dataclass, field, replace
from typing import Any, Self

import bpy
import numpy as np

from .geometry import Array


def link(data: Any) -> Any:
    item = bpy.data.objects.new(data.name, data)
    bpy.context.scene.collection.objects.link(item)
    return item


def _read(collection: Any, key: str, width: int) -> Array:
    values = np.zeros(len(collection) * width, np.float32)
    collection.foreach_get(key, values)
    return values.reshape(-1, width).astype(float)


@dataclass(frozen=True)
class Surface:
    """Quads whose points carry named vectors, which materials read as attributes."""

    points: Array
    quads: Array
    fields: dict[str, Array] = field(default_factory=dict)

    def add(self, material: Any, subdivisions: int = 0) -> Any:
        mesh = bpy.data.meshes.new("surface")
        mesh.from_pydata(self.points.tolist(), [], self.quads.tolist())
        mesh.shade_smooth()
        mesh.materials.append(material)
        for name, values in self.fields.items():
            attribute = mesh.attributes.new(name, "FLOAT_VECTOR", "POINT")
            attribute.data.foreach_set("vector", values.astype(np.float32).ravel())
        item = link(mesh)
        if subdivisions:
            modifier = item.modifiers.new("smooth", "SUBSURF")
            modifier.levels = modifier.render_levels = subdivisions
        return item

    def subdivided(self, levels: int) -> "Surface":
        item = self.add(None, levels)
        mesh = item.evaluated_get(bpy.context.evaluated_depsgraph_get()).data
        result = Surface(
            _read(mesh.vertices, "co", 3),
            _read(mesh.polygons, "vertices", 4).astype(int),
            {name: _read(mesh.attributes[name].data, "vector", 3) for name in self.fields},
        )
        bpy.data.objects.remove(item)
        return result

    def trimmed(self, inside: Array) -> Self:
        """Keeps the part where `inside` is positive, pulling the border's points onto its zero."""
        quads = self.quads[(inside[self.quads] > 0).any(axis=1)]
        pairs = np.vstack([quads[:, [a, b]] for a in range(4) for b in range(4) if a != b])
        outer, inner = pairs[(inside[pairs[:, 0]] <= 0) & (inside[pairs[:, 1]] > 0)].T
        share = (inside[outer] / (inside[outer] - inside[inner]))[:, None]
        pull = np.zeros_like(self.points)
        np.add.at(pull, outer, share * (self.points[inner] - self.points[outer]))
        count = np.maximum(np.bincount(outer, minlength=len(pull)), 1)[:, None]
        kept, renumbered = np.unique(quads, return_inverse=True)
        return replace(
            self,
            points=(self.points + pull / count)[kept],
            quads=renumbered.reshape(-1, 4),
            fields={name: values[kept] for name, values in self.fields.items()},
        )


def add_strands(strands: Array, radius: float, material: Any, shade: Array | None = None) -> None:
    """`strands` is strand by point by axis; `shade` lightens or darkens each strand."""
    count, steps, _ = strands.shape
    curves = bpy.data.hair_curves.new("strands")
    curves.add_curves([steps] * count)
    curves.materials.append(material)
    curves.attributes["position"].data.foreach_set("vector", strands.astype(np.float32).ravel())
    taper = np.interp(np.linspace(0, 1, steps), [0, 0.1, 0.7, 1], [0.4, 1, 1, 0.35])
    radii = np.tile(radius * taper, count).astype(np.float32)
    curves.attributes.new("radius", "FLOAT", "POINT").data.foreach_set("value", radii)
    shades = (np.ones(count) if shade is None else shade).astype(np.float32)
    curves.attributes.new("shade", "FLOAT", "CURVE").data.foreach_set("value", shades)
    link(curves)
