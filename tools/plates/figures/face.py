"""Eyes, lashes, brows and the colour painted on the skin."""

import numpy as np
from mathutils.bvhtree import BVHTree

from . import materials
from .body import HAND, Body
from .geometry import Array, Y, Z, compass, folded, length, ramp, tube_quads, unit
from .hair import above_hairline
from .pose import Pose
from .surface import Surface, add_strands

ALONG = np.linspace(0, 1, 6)[:, None]
MIRROR = np.array([-1, 1, 1])


def paint(body: Body) -> Array:
    """Blush, scalp and eyeshadow for each point of the skin."""
    half = folded(body.points)
    knuckles = [body.joints[f"finger{f}-{k}.L"] for f in range(1, 6) for k in range(1, 4)]
    blush = 0.45 * ramp(0.022, 0.01, np.min([length(half - k) for k in knuckles], axis=0))
    blush += 0.15 * body.share(HAND)
    for place, reach, amount in (
        (body.eyes + np.array([0.047, -0.003, -0.035]), 0.04, 0.55),
        (body.eyes + np.array([0, -0.04, -0.035]), 0.022, 0.3),
        (body.earlobe() + 0.02 * Z, 0.045, 0.4),
    ):
        blush += amount * ramp(reach, 0, length(half - place))
    scalp = ramp(-0.003, 0.012, above_hairline(body, body.points))
    lid = length((half - body.joints["eye.L"] - [0.004, -0.011, 0.004]) * [0.62, 0.7, 1])
    return np.column_stack([blush, scalp, 0.8 * ramp(0.017, 0.005, lid)])


def _brow(body: Body, random: np.random.Generator) -> Array:
    skin = BVHTree.FromPolygons(body.points.tolist(), body.quads.tolist())
    hairs = []
    for outward in random.random(420):
        height = 0.0155 + 0.0065 * np.sin(outward**1.3 * 2.8)
        height += random.normal() * 0.0017 * (1.15 - 0.8 * outward)
        origin = body.eyes + np.array([0.011 + 0.042 * outward, -0.1, height])
        root, normal = (np.array(part) for part in skin.ray_cast(origin, Y)[:2])
        way = unit([0.35 + outward * 1.5, 0, 0.9 - 1.4 * outward])
        hairs.append(root + ALONG * (unit(way - normal * (way @ normal)) * 0.006 + normal * 0.001))
    return np.array(hairs)


def _lashes(body: Body, strip: str, count: int, reach: float, random: np.random.Generator) -> Array:
    """MakeHuman's lash strips mark the lids' edges; `reach` is negative for the lower lid."""
    centre, marks = body.joints["eye.L"], body.helper(strip)
    edge = marks[np.argsort(length((marks - centre) * [0.75, 1, 1]))[: len(marks) * 2 // 5]]
    share = random.random(count)
    x = marks[:, 0].min() + 0.003 + share * (np.ptp(marks[:, 0]) - 0.008)
    y, z = (np.polyval(np.polyfit(edge[:, 0], edge[:, axis], 2), x) for axis in (1, 2))
    way = np.column_stack([share - 0.3, -np.ones(count), np.zeros(count)])
    way = unit(way + random.normal(0, 0.13, (count, 3)))[:, None]
    curve = way * ALONG * abs(reach) + Z * (ALONG**2 * 0.75 - ALONG * 0.15) * reach
    return np.asarray(
        np.column_stack([x, y, z])[:, None] + curve * (0.5 + 0.6 * share[:, None, None])
    )


def add_features(pose: Pose) -> None:
    body = pose.body
    up = np.linspace(np.pi / 2, -np.pi / 2, 32)[:, None]
    east, north = compass(48).T
    ball = np.dstack([np.cos(up) * east, np.cos(up) * north, np.sin(up + 0 * east)]).reshape(-1, 3)
    radius = np.ptp(body.helper("helper-l-eye")[:, 0]) / 2
    for side in "LR":
        points = pose.carry("head", body.joints[f"eye.{side}"] + ball * radius)
        Surface(points, tube_quads(32, 48), {"rest": ball}).add(materials.eye(body.look.iris))

    random = np.random.default_rng(0)
    black = (0.004, 0.003, 0.003)
    for hairs, thickness, colour in (
        (_brow(body, random), 0.00006, materials.scaled(body.look.hair, 0.55, 0.7, 0.8)),
        (_lashes(body, "helper-l-eyelashes-2", 220, 0.008, random), 0.0001, black),
        (_lashes(body, "helper-l-eyelashes-1", 60, -0.004, random), 0.00005, black),
    ):
        both = pose.carry("head", np.vstack([hairs, hairs * MIRROR]))
        add_strands(both, thickness, materials.hair(colour, 0.7))
