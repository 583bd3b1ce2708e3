"""The figure plates: a pose, a camera, and what the compositor needs to know about each."""

from dataclasses import dataclass, replace
from typing import Literal

from .clothes import Neckline
from .pose import DRAPED, GRIPPING, OPEN, RELAXED, Arm, Leg

HANGING = Arm((0.15, 0.1, -1), (0.1, -0.17, -1), (0.02, -0.15, -1), (1, -0.4, 0), RELAXED)
CARRYING = Arm((0.2, 0.1, -1), (0.16, -0.2, -1), (0.12, -0.05, -1), (1, -0.35, 0), GRIPPING)
SWINGING = Arm((0.27, 0.03, -1), (0.24, -0.2, -1), (0.1, -0.1, -1), (0.6, -1, 0), GRIPPING)
CROOKED = Arm((0.24, -0.08, -1), (-0.1, -1, 0.3), (-0.25, -1, 0), (0.8, 0, 0.6), DRAPED)
OFFERING = Arm((0.22, -0.15, -1), (0.25, -1, 0.3), (0.3, -1, -0.02), (0, 0, -1), OPEN)
RAISED = Arm((0.2, -0.3, -1), (0.42, -0.7, 0.75), (1, -0.6, 0.08), (0.3, 0, -1), OPEN)
ON_HIP = Arm((0.7, 0.36, -1), (-0.6, -0.5, -1), (-0.55, -0.75, -0.6), (0.8, -0.4, 0.6), RELAXED)
CRADLING = Arm((0.16, -0.2, -1), (-0.5, -1, -0.3), (-1, -0.45, -0.03), (0, -0.1, -1), OPEN)
# Clear of the body, so that the compositor can swing them into a garment's sleeves.
CLEAR = Arm((0.31, 0.08, -1), (0.2, -0.2, -1), (0.05, -0.15, -1), (1, -0.5, 0), RELAXED)
EASY = Arm((0.33, 0.16, -1), (0.27, -0.45, -1), (0.3, -0.3, -1), (1, -0.6, 0), RELAXED)

STANDING = Leg((-0.1, 0, -1), (-0.07, 0.07, -1))
RESTING = Leg((-0.05, -0.16, -1), (0.08, 0.16, -1), 8)


@dataclass(frozen=True)
class Plate:
    heights: tuple[float, float]
    """The lowest and highest point in view."""
    span: tuple[float, float]
    """Metres in view to each side. Empty pixels cost the denoiser as much as full ones."""
    pixels_per_metre: int
    azimuth: float
    """Degrees from the front, towards the figure's left."""
    elevation: float = 2
    sway: float = 1
    head: tuple[float, float, float] = (0, 0, 0)
    """Degrees to the figure's left, down, and tilted."""
    arms: tuple[Arm, Arm] = (HANGING, HANGING)
    legs: tuple[Leg, Leg] = (STANDING, RESTING)
    neckline: Neckline = "high"
    hem: float = 0.16
    skirt_fullness: float = 1
    masks: Literal["hand", "fingers", "leg", "arms"] | None = None
    """The part that passes in front of the product, or the arms that a garment moves."""


_TOP = 1.86
_LIPS = 1.62
_SWAPPED = (RESTING, STANDING)
_SHOES = Plate((-0.04, 0.92), (-0.33, 0.31), 2200, -90, elevation=3, sway=0, hem=0.49, masks="leg")
_GARMENT = Plate(
    (0.6, _TOP), (-0.33, 0.35), 1900, 0, neckline="strapless", skirt_fullness=0.6, masks="arms"
)
_FRONT = replace(_GARMENT, sway=0.9, head=(8, 0, -3), arms=(CLEAR, CLEAR))
_AWAY = replace(_GARMENT, sway=-0.9, head=(-52, 5, 2), arms=(EASY, CLEAR), legs=_SWAPPED)
_CROSSING = Leg((-0.17, -0.2, -1), (-0.1, 0.05, -1))


def _in_slip(plate: Plate) -> Plate:
    return replace(plate, heights=(0.17, _TOP), pixels_per_metre=1600, hem=0.81, skirt_fullness=0)


def _stepping(far: Leg, near: Leg) -> Plate:
    return replace(_SHOES, legs=(far, near))


def _holding(plate: Plate, left: Arm, right: Arm) -> Plate:
    return replace(plate, arms=(left, right), masks="fingers")


def _scooped(plate: Plate) -> Plate:
    return replace(plate, neckline="scoop")


PLATES = {
    "carry": Plate((0.24, 1.6), (-0.27, 0.23), 2000, 62, arms=(CARRYING, HANGING), masks="hand"),
    "walk": replace(
        Plate((0.24, _TOP), (-0.33, 0.32), 1600, 16, sway=-1.2, head=(52, 6, 0)),
        arms=(SWINGING, ON_HIP),
        legs=_SWAPPED,
        masks="hand",
    ),
    "forearm": Plate(
        (0.52, _TOP),
        (-0.32, 0.22),
        1900,
        58,
        head=(-8, 8, 0),
        arms=(CROOKED, HANGING),
        masks="hand",
    ),
    "back": Plate((0.7, _TOP), (-0.36, 0.26), 2000, 184, head=(-62, 4, 0), arms=(ON_HIP, HANGING)),
    "palm": _holding(Plate((0.85, _LIPS), (-0.24, 0.2), 2800, 52, elevation=4), OFFERING, HANGING),
    "raised": _holding(
        Plate((0.9, _TOP), (-0.26, 0.45), 2400, 8, head=(44, 14, 0)), RAISED, HANGING
    ),
    "cradle": _holding(
        Plate((0.82, _LIPS), (-0.25, 0.25), 2600, 0, sway=0.4, head=(-34, 12, 0)),
        CRADLING,
        CRADLING,
    ),
    "face": _scooped(Plate((1.24, _TOP), (-0.23, 0.23), 3500, 0, sway=0.5, head=(0, 1, -3))),
    "glance": _scooped(Plate((1.15, _TOP), (-0.19, 0.2), 3100, -42, head=(-41, 2, 5))),
    "profile": _scooped(Plate((1.3, _TOP), (-0.2, 0.21), 4200, 48, head=(-22, 5, 0))),
    "neck": _scooped(Plate((1.14, _LIPS), (-0.23, 0.23), 4300, -6, sway=0.6, head=(24, -6, 0))),
    "portrait": _scooped(Plate((1.1, _TOP), (-0.24, 0.24), 3200, 14, sway=-0.6, head=(-42, 2, 0))),
    "stride": _stepping(
        Leg((-0.07, 0.08, -1), (-0.03, 0.56, -1), 27), Leg((-0.07, -0.19, -1), (-0.03, -0.12, -1))
    ),
    "stand": _stepping(
        Leg((-0.07, -0.11, -1), (-0.03, -0.04, -1)), Leg((-0.07, 0.05, -1), (-0.03, 0.12, -1))
    ),
    "skip": replace(
        _stepping(
            Leg((-0.07, -0.08, -1), (-0.03, -0.03, -1)), Leg((-0.07, -0.1, -1), (0, 1, -0.4), 88)
        ),
        span=(-0.42, 0.27),
    ),
    "top-front": _FRONT,
    "top-away": replace(_AWAY, heights=(0.62, _LIPS)),
    "dress-front": _in_slip(replace(_FRONT, legs=(STANDING, _CROSSING))),
    "dress-away": replace(_in_slip(_AWAY), heights=(0.17, _LIPS)),
}
