"""One look in one plate's pose, built into the current Blender scene."""

import numpy as np

from . import materials
from .body import ARM, FOREARM, HAND, SHIN, Body
from .clothes import add_skirt, add_top, top_coverage
from .face import add_features, paint
from .geometry import Array, Z, bell, folded, normals, ramp, rotation
from .hair import add_hair
from .plates import Plate
from .pose import OUTWARD, Pose
from .surface import Surface

CHIN_HEIGHT = 1.5
CLOSE_UP_PIXELS_PER_METRE = 2500


def strike(body: Body, plate: Plate) -> Pose:
    pose = Pose(body)
    pose.sway(plate.sway)
    pose.turn_head(*plate.head)
    for side, arm, leg in zip("LR", plate.arms, plate.legs, strict=True):
        pose.set_arm(side, arm)
        pose.set_leg(side, leg)
    return pose


def _palm(pose: Pose, side: str) -> Array:
    middle = 0.3 * pose.joint(f"wrist.{side}") + 0.7 * pose.joint(f"finger3-1.{side}")
    return np.asarray(middle + 0.014 * Z)


def anchors(pose: Pose) -> dict[str, Array]:
    """The places that products are fitted to. L and R are the figure's own left and right."""
    body = pose.body
    bridge = body.front(0, body.eyes[2]) + np.array([0, -0.004, -0.002])
    grip = [pose.joint(f"finger{finger}-{knuckle}.L") for finger in (3, 4) for knuckle in (1, 2, 3)]
    places = {
        "grip": np.mean(grip, axis=0) + 0.008 * Z,
        "forearm": 0.45 * pose.joint("lowerarm01.L") + 0.55 * pose.joint("wrist.L") + 0.026 * Z,
        "palm": _palm(pose, "L"),
        "palms": (_palm(pose, "L") + _palm(pose, "R")) / 2,
        "nape": pose.carry("spine01", body.neck + np.array([0, 0.08, -0.03])),
        "chest": pose.carry("spine01", body.front(0, body.neck[2] - 0.15)),
        "nose": pose.carry("head", body.front(0, body.eyes[2] - 0.035)),
        "waist": pose.joint("spine03"),
    }
    for side, sign in OUTWARD.items():
        mirror = np.array([sign, 1, 1])
        ankle = body.joints[f"foot.{side}"]
        places |= {
            f"temple{side}": pose.carry("head", bridge + mirror * [0.07, 0, 0]),
            f"lobe{side}": pose.carry("head", mirror * body.earlobe() + 0.005 * Z),
            f"neck{side}": pose.carry("spine01", body.neck + mirror * [0.052, 0, 0]),
            f"shoulder{side}": pose.joint(f"upperarm01.{side}"),
            f"elbow{side}": pose.joint(f"lowerarm01.{side}"),
            f"wrist{side}": pose.joint(f"wrist.{side}"),
            f"knee{side}": pose.joint(f"lowerleg01.{side}"),
            f"ankle{side}": pose.joint(f"foot.{side}"),
            f"heel{side}": pose.carry(f"foot.{side}", ankle + np.array([0, 0.058, -0.085])),
            f"toe{side}": pose.carry(f"foot.{side}", ankle + np.array([0, -0.207, -0.085])),
        }
    return places


def _parts(pose: Pose, plate: Plate, skin: Array) -> Array:
    """The mask's three channels: left arm, right arm, and what passes in front of the product."""
    body = pose.body
    if plate.masks == "leg":
        front = body.share(SHIN, "R")
    elif plate.masks == "fingers":
        to_camera = rotation(Z, plate.azimuth) @ [0, -1, 0]
        nearer = (skin - _palm(pose, "L")) @ to_camera
        front = body.share(HAND) * ramp(0.012, 0.02, nearer)
    else:
        front = body.share(FOREARM, "L")
    return np.column_stack([body.share(ARM, "L"), body.share(ARM, "R"), front])


def _with_small_feet(body: Body) -> Array:
    """Feet that fit inside any shoe's outline, leaving the ankle and instep to show."""
    ankle = body.joints["foot.L"]
    shrink = ramp(ankle[2] + 0.02, ankle[2] - 0.04, body.points[:, 2])[:, None] * [0, 0.3, 0.22]
    return np.asarray(body.points + (ankle - body.points) * shrink)


def _collarbones(body: Body) -> Array:
    x, y, z = folded(body.points).T
    above_bone = z - (body.neck[2] - 0.064 + 0.1 * x)
    relief = 0.003 * bell(above_bone, 0, 0.011) - 0.0035 * bell(above_bone, 0.02, 0.012)
    relief = relief * bell(x, 0.06, 0.05) - 0.004 * bell(x, 0, 0.013) * bell(
        above_bone, 0.008, 0.014
    )
    return np.asarray(normals(body.points, body.quads) * (relief * (y < body.neck[1]))[:, None])


def add_figure(pose: Pose, plate: Plate) -> None:
    body = pose.body
    skin = pose.deform(_with_small_feet(body) + _collarbones(body))
    parts = _parts(pose, plate, skin)
    # Skin well under the top is left out, so that it can never show through.
    coverage = top_coverage(body, body.points, body.share(ARM), plate.neckline)
    bare = coverage[body.quads].min(axis=1) < 0.022
    fields = {"rest": body.points, "paint": paint(body), "parts": parts}
    subdivisions = 2 if plate.pixels_per_metre > CLOSE_UP_PIXELS_PER_METRE else 1
    item = Surface(skin, body.quads[bare], fields).add(materials.skin(body), subdivisions)
    item.data.uv_layers.new().data.foreach_set("uv", body.uvs[bare].ravel())
    add_top(pose, plate.neckline, parts)
    add_skirt(pose, skin, plate.hem, plate.skirt_fullness)
    if plate.heights[1] > CHIN_HEIGHT:
        add_hair(pose)
        add_features(pose)
