"""One sun, an even sky, and unseen things that throw shadows."""

import math
from collections.abc import Sequence

import bpy
from mathutils import Vector

from kit.materials import plain, rgba
from kit.plants import LAUREL, Leaf, Plant
from kit.shapes import Point, lathe, mesh, shadow_only

PALM = Leaf(0.2, 0.075)


def sky(strength: float, colour: str = "#f8fbff") -> None:
    world = bpy.context.scene.world = bpy.data.worlds.new("sky")
    glow = world.node_tree.nodes["Background"]
    glow.inputs[0].default_value, glow.inputs[1].default_value = rgba(colour), strength


class Sun:
    """Angles are in degrees; the azimuth runs from behind the camera round to its left."""

    def __init__(
        self,
        azimuth: float,
        elevation: float,
        strength: float,
        width: float = 1.4,
        colour: str = "#fffbf6",
    ) -> None:
        around, up = math.radians(azimuth), math.radians(elevation)
        self.towards = Vector(
            (-math.sin(around) * math.cos(up), -math.cos(around) * math.cos(up), math.sin(up))
        )
        self.lamp = bpy.data.lights.new("sun", "SUN")
        self.lamp.energy, self.lamp.angle = strength, math.radians(width)
        self.lamp.color = rgba(colour)[:3]
        holder = bpy.data.objects.new("sun", self.lamp)
        holder.rotation_euler = self.towards.to_track_quat("Z", "Y").to_euler()
        bpy.context.scene.collection.objects.link(holder)
        self._plants = 0

    def shade(self, outline: Sequence[Point], distance: float = 1.3) -> None:
        """Puts a polygon in shadow. The further its blocker, the softer its edge."""
        corners = [Vector(corner) + self.towards * distance for corner in outline]
        shadow_only(mesh(corners, [range(len(corners))], plain("#000000")))

    def bar(self, start: Point, end: Point, width: float, distance: float = 1.3) -> None:
        a, b = Vector(start), Vector(end)
        side = (b - a).cross(self.towards).normalized() * width / 2
        self.shade([a + side, b + side, b - side, a - side], distance)

    def spotlight(self, middle: Point, radius: float, distance: float) -> None:
        """Shades everything but a round pool."""
        mask = shadow_only(lathe((0, 0, 0), [(radius, 0), (4, 0)], plain("#000000"), 48))
        mask.rotation_euler = self.towards.to_track_quat("Z", "Y").to_euler()
        mask.location = Vector(middle) + self.towards * distance

    def leaves(
        self, root: Point, heading: Point, length: float, leaf: Leaf = LAUREL, distance: float = 0.7
    ) -> None:
        """The shadow of a branch, or of a frond if the leaf is a palm's."""
        self._plants += 1
        plant = Plant(self._plants, self.towards)
        grow = plant.frond if leaf is PALM else plant.branch
        grow(Vector(root) + self.towards * distance, heading, length, leaf)
        for part in plant.finish(plain("#000000")):
            shadow_only(part)
