"""Posing the body by aiming its limbs. Directions are given for the left side and mirrored."""

from dataclasses import dataclass
from typing import TypeAlias

import numpy as np
from numpy.typing import ArrayLike

from .body import Body
from .geometry import Array, X, Y, Z, rotation, unit

Direction: TypeAlias = tuple[float, float, float]

OUTWARD = {"L": 1, "R": -1}


@dataclass(frozen=True)
class Fingers:
    """Degrees of bend. `cascade` curls the little finger more than the index."""

    curl: tuple[float, float, float]
    cascade: float
    thumb: float


RELAXED = Fingers((10, 20, 10), 0.28, 18)
GRIPPING = Fingers((24, 74, 48), 0.12, 24)
DRAPED = Fingers((16, 28, 16), 0.3, 16)
OPEN = Fingers((2, 8, 8), 0.3, 4)


@dataclass(frozen=True)
class Arm:
    upper: Direction
    forearm: Direction
    hand: Direction
    back_of_hand: Direction
    fingers: Fingers


@dataclass(frozen=True)
class Leg:
    thigh: Direction
    shin: Direction
    heel_lift: float = 0


class Pose:
    def __init__(self, body: Body) -> None:
        self.body = body
        self._local: dict[str, Array] = {}

    def transform(self, bone: str) -> tuple[Array, Array]:
        """The turn and shift that carry a bone's points from rest into the pose."""
        if not bone:
            return np.eye(3), np.zeros(3)
        turn, shift = self.transform(self.body.rig[bone]["parent"])
        local, joint = self._local.get(bone, np.eye(3)), self.body.joints[bone]
        return turn @ local, turn @ (joint - local @ joint) + shift

    def carry(self, bone: str, points: Array) -> Array:
        turn, shift = self.transform(bone)
        return np.asarray(points @ turn.T + shift)

    def joint(self, bone: str) -> Array:
        return self.carry(bone, self.body.joints[bone])

    def deform(self, points: Array) -> Array:
        moved = [
            w[:, None] * self.carry(b, points) for b, w in self.body.weights.items() if w.any()
        ]
        return np.asarray(np.sum(moved, axis=0))

    def bend(self, bone: str, axis: ArrayLike, degrees: float) -> None:
        """Turns a bone about an axis given at rest."""
        self._local[bone] = rotation(axis, degrees) @ self._local.get(bone, np.eye(3))

    def sway(self, amount: float) -> None:
        """Weight on the left leg (or the right, if negative), the shoulders tilting against it."""
        tilts = {"root": -4.5, "spine04": 3, "spine03": 3, "spine02": 1.5, "neck01": -2}
        for bone, degrees in tilts.items():
            self.bend(bone, Y, degrees * amount)

    def turn_head(self, left: float, down: float, tilt: float) -> None:
        for bone, share in (("neck01", 0.15), ("neck02", 0.25), ("neck03", 0.2), ("head", 0.4)):
            self.bend(bone, Z, left * share)
        self.bend("head", self._local["head"] @ X, down)
        self.bend("neck03", Y, tilt)

    def set_leg(self, side: str, leg: Leg) -> None:
        mirror = np.array([OUTWARD[side], 1, 1])
        self._aim(f"upperleg01.{side}", f"lowerleg01.{side}", mirror * leg.thigh)
        self._aim(f"lowerleg01.{side}", f"foot.{side}", mirror * leg.shin)
        foot = f"foot.{side}"
        self._swing(foot, rotation(X, leg.heel_lift) @ self.transform(foot)[0].T)

    def set_arm(self, side: str, arm: Arm) -> None:
        mirror = np.array([OUTWARD[side], 1, 1])
        self.bend(f"clavicle.{side}", Y * OUTWARD[side], 2)
        self.bend(f"shoulder01.{side}", Y * OUTWARD[side], 5)
        self._aim(f"upperarm01.{side}", f"lowerarm01.{side}", mirror * arm.upper)
        self._aim(f"lowerarm01.{side}", f"wrist.{side}", mirror * arm.forearm)
        self._twist(side, unit(mirror * arm.forearm), mirror * arm.back_of_hand)
        self._aim(f"wrist.{side}", f"finger3-1.{side}", mirror * arm.hand)
        self._curl(side, arm.fingers)

    def _swing(self, bone: str, turn: Array) -> None:
        """Turns a bone about an axis given in the world."""
        parent = self.transform(self.body.rig[bone]["parent"])[0]
        self._local[bone] = parent.T @ turn @ parent @ self._local.get(bone, np.eye(3))

    def _aim(self, bone: str, child: str, direction: Array) -> None:
        now, wanted = unit(self.joint(child) - self.joint(bone)), unit(direction)
        degrees = np.degrees(np.arccos(np.clip(now @ wanted, -1, 1)))
        self._swing(bone, rotation(np.cross(now, wanted), degrees))

    def _along(self, side: str, start: str, end: str) -> Array:
        return unit(self.body.joints[f"{end}.{side}"] - self.body.joints[f"{start}.{side}"])

    def _back_of_hand(self, side: str) -> Array:
        across = self._along(side, "finger2-1", "finger5-1")
        normal = unit(np.cross(across, self._along(side, "wrist", "finger3-1")))
        return np.asarray(normal * np.sign(normal[0] * OUTWARD[side] + normal[2]))

    def _twist(self, side: str, axis: Array, back: Array) -> None:
        now = self.transform(f"wrist.{side}")[0] @ self._back_of_hand(side)
        now, wanted = (unit(v - axis * (v @ axis)) for v in (now, back))
        degrees = np.degrees(np.arctan2(np.cross(now, wanted) @ axis, now @ wanted))
        for bone, share in (("lowerarm01", 0.25), ("lowerarm02", 0.5), ("wrist", 0.25)):
            self._swing(f"{bone}.{side}", rotation(axis, degrees * share))

    def _curl(self, side: str, fingers: Fingers) -> None:
        back = self._back_of_hand(side)
        middle = self._along(side, "finger3-1", "finger3-2")
        for finger in range(2, 6):
            own = self._along(side, f"finger{finger}-1", f"finger{finger}-2")
            spread = np.degrees(np.arcsin(np.cross(own, middle) @ back))
            self.bend(f"finger{finger}-1.{side}", back, 1.1 * spread)
            for knuckle, degrees in enumerate(fingers.curl, start=1):
                hinge = np.cross(back, middle if knuckle == 1 else own)
                amount = degrees * (1 + fingers.cascade * (finger - 3.3))
                self.bend(f"finger{finger}-{knuckle}.{side}", hinge, amount)
        thumb = self.body.tips[f"finger1-3.{side}"] - self.body.joints[f"finger1-1.{side}"]
        hinge = np.cross(thumb, self._along(side, "wrist", "finger3-1") - 0.45 * back)
        for knuckle, share in enumerate((1, 0.7, 0.6), start=1):
            self.bend(f"finger1-{knuckle}.{side}", hinge, fingers.thumb * share)
