"""Branches, fronds and bushes, grown leaf by leaf."""

import math
import random
from dataclasses import dataclass
from typing import Any

import bpy  # noqa: F401
from mathutils import Vector

from kit.materials import Material, plain
from kit.shapes import Point, Solid, mesh

Direction = Any
LEAF_SEGMENTS = 8
STEM_SIDES = 5


@dataclass(frozen=True)
class Leaf:
    length: float
    width: float
    """As a share of the length."""


OLIVE = Leaf(0.058, 0.21)
LAUREL = Leaf(0.075, 0.36)


class Plant:
    """Collects leaves that mostly face one way, then becomes two meshes."""

    def __init__(self, seed: int, facing: Direction) -> None:
        self._chance = random.Random(seed)
        self._facing = Vector(facing).normalized()
        self._leaf_points: list[Any] = []
        self._leaf_faces: list[tuple[int, ...]] = []
        self._stem_points: list[Any] = []
        self._stem_faces: list[tuple[int, ...]] = []

    def _anywhere(self) -> Direction:
        return Vector([self._chance.gauss(0, 1) for _ in range(3)]).normalized()

    def leaf(self, root: Direction, heading: Direction, leaf: Leaf, twist: float = 0.6) -> None:
        heading = heading.normalized()
        side = heading.cross(self._facing + twist * self._anywhere()).normalized()
        up = side.cross(heading)
        curl, sway = self._chance.uniform(-0.05, 0.3), self._chance.uniform(-0.1, 0.1)
        first = len(self._leaf_points)
        for step in range(LEAF_SEGMENTS + 1):
            t = step / LEAF_SEGMENTS
            half = leaf.width * leaf.length / 2 * max(math.sin(math.pi * t**0.85), 0.03)
            rib = root + (heading * t + (side * sway - up * curl) * t * t) * leaf.length
            self._leaf_points += [
                rib + (up * 0.35 - side) * half,
                rib,
                rib + (up * 0.35 + side) * half,
            ]
        for corner in (first + 3 * step + half for step in range(LEAF_SEGMENTS) for half in (0, 1)):
            self._leaf_faces.append((corner, corner + 1, corner + 4, corner + 3))

    def _stem(
        self, root: Direction, heading: Direction, length: float, joints: int, bend: Direction
    ) -> list[tuple[Direction, Direction]]:
        """Returns each joint's place and heading."""
        place, heading = Vector(root), Vector(heading).normalized()
        first, path = len(self._stem_points), []
        for joint in range(joints + 1):
            side = heading.cross(self._facing).normalized()
            radius = 0.006 * length * (1 - 0.75 * joint / joints)
            for turn in (k * math.tau / STEM_SIDES for k in range(STEM_SIDES)):
                outward = side * math.cos(turn) + heading.cross(side) * math.sin(turn)
                self._stem_points.append(place + outward * radius)
            path.append((place, heading))
            heading = (heading + (0.9 * self._anywhere() + Vector(bend)) / joints).normalized()
            place = place + heading * length / joints
        for ring in (first + STEM_SIDES * joint for joint in range(joints)):
            for k in range(STEM_SIDES):
                a, b = ring + k, ring + (k + 1) % STEM_SIDES
                self._stem_faces.append((a, b, b + STEM_SIDES, a + STEM_SIDES))
        return path

    def branch(
        self, root: Direction, heading: Direction, length: float, leaf: Leaf, forks: int = 2
    ) -> None:
        joints = max(4, round(2.6 * length / leaf.length))
        path = self._stem(root, heading, length, joints, (0, 0, -0.25))
        forking = {round(joints * (0.25 + 0.17 * fork)) for fork in range(forks)}
        for joint, (place, along) in enumerate(path):
            side = along.cross(self._facing) * (-1) ** joint + 0.4 * self._anywhere()
            size = Leaf(leaf.length * self._chance.uniform(0.65, 1.1), leaf.width)
            if joint in forking:
                self.branch(place, along + 0.75 * side, length * 0.5, leaf, 0)
            elif joint > joints // 5:
                self.leaf(place, along if joint == joints else along + side, size)

    def frond(self, root: Direction, heading: Direction, length: float, leaf: Leaf) -> None:
        """A palm's or fern's rib with paired leaflets, longest a third of the way along."""
        joints = round(0.6 * length / (leaf.length * leaf.width))
        bend = Vector(heading).normalized().cross(self._facing) * self._chance.uniform(-0.5, 0.5)
        for joint, (place, along) in enumerate(self._stem(root, heading, length, joints, bend)):
            t = joint / joints
            size = Leaf(leaf.length * math.sin(math.pi * (0.25 + 0.65 * t)), leaf.width)
            for sign in (-1, 1):
                side = along.cross(self._facing) * sign * (1.3 - t) + 0.07 * self._anywhere()
                self.leaf(place, along * 0.7 + side, size, twist=0.3)

    def bush(self, centre: Point, radius: float, leaves: int, leaf: Leaf) -> None:
        for _ in range(leaves):
            outward = self._anywhere()
            place = Vector(centre) + outward * radius * self._chance.random() ** 0.5
            self.leaf(place, outward + self._anywhere(), leaf, twist=1.5)

    def finish(self, material: Material) -> list[Solid]:
        return [
            mesh(self._leaf_points, self._leaf_faces, material),
            mesh(self._stem_points, self._stem_faces, plain("#5c5136")),
        ]
