"""A rib-knit top grown from the skin, and a pleated skirt hung from the waist."""

from dataclasses import replace
from typing import Literal, TypeAlias

import numpy as np

from . import materials
from .body import ARM, Body
from .geometry import (
    Array,
    Y,
    bell,
    blur_rings,
    compass,
    folded,
    girth,
    length,
    neighbour_mean,
    normals,
    ramp,
    sample_grid,
    tube_quads,
    unit,
)
from .looks import Colour
from .pose import Pose
from .surface import Surface

Neckline: TypeAlias = Literal["high", "scoop", "strapless"]

SLEEVE_LENGTH = 0.4
CLOTH_THICKNESS = 0.003
SKIRT_COLUMNS = 720
SKIRT_ROWS = 70


def _sleeve_axis(body: Body) -> tuple[Array, Array]:
    shoulder = body.joints["upperarm01.L"]
    return shoulder, unit(body.joints["lowerarm01.L"] - shoulder)


def slip_colour(body: Body) -> Colour:
    """What is worn under a seller's garment is near the skin's colour, so that it goes unseen."""
    return materials.scaled(body.look.skin, 0.92, 0.9, 0.95)


def top_coverage(body: Body, rest: Array, arm: Array, neckline: Neckline) -> Array:
    """Metres inside the top's edge, negative outside it."""
    x, y, z = folded(rest).T
    shoulder, down_arm = _sleeve_axis(body)
    neck = body.neck
    to_hem = z - body.joints["spine03"][2] + 0.018
    if neckline == "strapless":
        return np.minimum(np.minimum(shoulder[2] - 0.075 - z, to_hem), (0.12 - arm) * 0.2)
    if neckline == "scoop":
        depth = np.maximum(neck[2] - z, 0) / np.interp(y, [-0.04, 0.03], [0.175, 0.08])
        to_neck = np.minimum(((x / 0.108) ** 2.6 + depth**2.6) ** (1 / 2.6) - 1, 1) * 0.1
        to_neck = np.minimum(to_neck, neck[2] + 0.02 - z)
    else:
        to_neck = neck[2] + 0.03 + (y - neck[1]) * 0.35 - z
    to_cuff = SLEEVE_LENGTH - (folded(rest) - shoulder) @ down_arm + 0.25 * np.minimum(y + 0.05, 0)
    return np.asarray(np.minimum(to_neck, np.where(arm > 0.5, to_cuff, to_hem)))


def _drawn_taut(pose: Pose, top: Surface) -> Array:
    """Cloth bridges the hollows that skin follows, and falls straight from the bust."""
    body = pose.body
    trunk = ramp(0.25, 0.02, top.fields["arm"][:, 0])
    axis = pose.joint("spine02") + np.array([0, -0.035, 0])
    heights = np.linspace(axis[2] - 0.2, axis[2] + 0.26, 70)
    rings = girth(top.points[trunk > 0.9][::5], axis, heights, 120)
    for _ in range(2):
        rings = np.maximum(rings, blur_rings(rings, 4, 1))
    rings = blur_rings(rings, 3, 3)

    outward = top.points[:, :2] - axis[:2]
    row = np.interp(top.points[:, 2], heights, np.arange(len(heights)))
    radius = sample_grid(rings, row, np.arctan2(outward[:, 1], outward[:, 0]) / (2 * np.pi) * 120)
    x, _, z = folded(top.fields["rest"]).T
    shoulder, waist = body.joints["upperarm01.L"][2], body.joints["spine03"][2]
    armpit = ramp(0.1, 0.14, x) * ramp(shoulder - 0.14, shoulder - 0.07, z)
    hold = trunk * (1 - armpit) * ramp(shoulder, shoulder - 0.07, z) * ramp(waist, waist + 0.06, z)
    # Near the neckline there is skin underneath, so there the cloth may only move outward.
    slack = np.maximum(radius - length(outward), -0.02 * ramp(shoulder - 0.05, shoulder - 0.1, z))
    pull = unit(outward) * (hold * slack)[:, None]
    return np.asarray(top.points + np.column_stack([pull, np.zeros(len(pull))]))


def _ribs(body: Body, rest: Array, arm: Array) -> Array:
    shoulder, down_arm = _sleeve_axis(body)
    x, y, z = folded(rest).T
    offset = folded(rest) - shoulder
    past_elbow = np.maximum(offset @ down_arm - 0.24, 0)
    on_body = np.arctan2(x, abs(y - body.neck[1] + 0.03) * 0.5 + 0.09) * 0.17
    outward = offset @ unit(np.cross(down_arm, Y))
    on_sleeve = np.arctan2(y - shoulder[1] + 0.8 * past_elbow, outward) * 0.042
    seam = x - shoulder[0] + 0.012 - (z - shoulder[2]) * 0.12 + ramp(0.3, 0.6, arm) * 0.1
    return np.column_stack([on_body, on_sleeve, seam])


def _creases(body: Body, rest: Array, arm: Array) -> Array:
    shoulder, down_arm = _sleeve_axis(body)
    x, y, z = rest.T
    along = (folded(rest) - shoulder) @ down_arm
    at_sleeve = bell(along, 0.25, 0.05) + 0.7 * bell(along, 0.35, 0.03)
    sleeve = np.sin(along * 170 + 3 * np.sin(y * 60 + x * 30)) * at_sleeve * 0.0016
    at_waist = bell(z, body.joints["spine03"][2] + 0.05, 0.05)
    waist = np.sin(z * 130 + 2.5 * np.sin(x * 22 + y * 30)) * at_waist * 0.0013
    return np.asarray(arm * (sleeve + 0.002) + (1 - arm) * waist)


def add_top(pose: Pose, neckline: Neckline, parts: Array) -> None:
    body = pose.body
    eased = (body.points + neighbour_mean(body.points, body.quads)) / 2
    eased += normals(eased, body.quads) * 0.005
    arm = body.share(ARM)
    fields = {"rest": body.points, "arm": np.column_stack([arm] * 3), "parts": parts}
    near = top_coverage(body, body.points, arm, neckline)[body.quads].max(axis=1) > -0.04
    top = Surface(pose.deform(eased), body.quads[near], fields).subdivided(2)

    # Blender subdivides attributes linearly, which would put corners in the neckline and ribs.
    rest = Surface(body.points, body.quads[near]).subdivided(2).points
    arm = top.fields["arm"][:, 0]
    coverage = top_coverage(body, rest, arm, neckline)
    points = _drawn_taut(pose, top)
    welt = 0.0012 * ramp(0.014, 0.01, coverage)
    points += normals(points, top.quads) * (_creases(body, rest, arm) + welt)[:, None]
    top = replace(top, points=points, fields=top.fields | {"rib": _ribs(body, rest, arm)})
    colour = slip_colour(body) if neckline == "strapless" else body.look.knit
    item = top.trimmed(coverage).add(materials.cloth(colour, ribbed=True))
    item.modifiers.new("thickness", "SOLIDIFY").thickness = CLOTH_THICKNESS


def add_skirt(pose: Pose, skin: Array, hem: float, fullness: float) -> None:
    """With no fullness it is the slip that goes under a dress."""
    body = pose.body
    waist = pose.joint("spine03") + np.array([0, -0.03, 0.015])
    heights = np.linspace(waist[2], hem, SKIRT_ROWS)
    drop = (waist[2] - heights)[:, None]
    rings = girth(skin[body.share(ARM) < 0.05], waist, heights, SKIRT_COLUMNS) + 0.011
    flare = 0.045 * fullness * np.maximum(drop - 0.05, 0)
    rings = blur_rings(np.maximum.accumulate(rings - flare) + flare, 2, 14) - 0.006 * ramp(
        0.07, 0, drop
    )

    folds = blur_rings(np.random.default_rng(1).normal(size=rings.shape), 40, 11)
    folds /= folds.std()
    phase = np.linspace(0, 2 * np.pi, SKIRT_COLUMNS, endpoint=False) * body.look.pleats
    pleats = np.arcsin(0.96 * np.sin(phase + folds * drop * 1.8)) * (0.0012 + 0.004 * drop)
    pleats *= (64 / body.look.pleats) ** 0.8
    below_band = ramp(0.03, 0.045, drop)
    rings += (pleats + (folds + 1) * 0.013 * drop) * below_band * fullness + 0.002 * (drop < 0.035)

    east, north = compass(SKIRT_COLUMNS).T
    hip_tilt = pose.transform("root")[0][2, 0] * 0.5
    z = heights[:, None] + hip_tilt * rings * east + folds * 0.005 * drop
    points = np.dstack([waist[0] + rings * east, waist[1] + rings * north, z]).reshape(-1, 3)
    skirt = Surface(points, tube_quads(SKIRT_ROWS, SKIRT_COLUMNS), {"rest": points})
    colour = body.look.skirt if fullness else slip_colour(body)
    item = skirt.add(materials.cloth(colour, ribbed=False))
    item.modifiers.new("thickness", "SOLIDIFY").thickness = CLOTH_THICKNESS
