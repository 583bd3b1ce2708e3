"""The three model looks. They share one body, so that they can share each plate's masks."""

from dataclasses import dataclass
from typing import Literal, TypeAlias

Colour: TypeAlias = tuple[float, float, float]

_YOUNG = "female-young-averagemuscle-averageweight"

BODY_TARGETS = {
    "macrodetails/caucasian-female-young": 0.55,
    "macrodetails/african-female-young": 0.25,
    "macrodetails/asian-female-young": 0.2,
    "macrodetails/universal-female-young-averagemuscle-minweight": 0.3,
    f"macrodetails/proportions/{_YOUNG}-idealproportions": 0.7,
    f"macrodetails/height/{_YOUNG}-maxheight": 0.2,
    f"breast/{_YOUNG}-averagecup-maxfirmness": 0.5,
    f"breast/{_YOUNG}-mincup-averagefirmness": 0.05,
    "breast/nipple-point-decr": 1.0,
    "breast/nipple-size-decr": 1.0,
    "neck/measure-neck-height-incr": 0.3,
    "neck/measure-neck-circ-decr": 0.35,
    "neck/neck-double-decr": 0.7,
    "torso/measure-shoulder-dist-decr": 0.55,
    "torso/measure-waist-circ-decr": 0.6,
    "torso/measure-underbust-circ-decr": 0.4,
    "arms/l-upperarm-shoulder-muscle-decr": 0.6,
    "arms/r-upperarm-shoulder-muscle-decr": 0.6,
    "torso/torso-vshape-decr": 0.35,
}

_EVERY_FACE = {
    "head/head-oval": 0.5,
    "cheek/l-cheek-bones-incr": 0.45,
    "cheek/r-cheek-bones-incr": 0.45,
    "mouth/mouth-angles-up": 0.45,
    "chin/chin-prominent-incr": 0.25,
    "chin/chin-width-decr": 0.25,
    "ears/l-ear-flap-decr": 0.45,
    "ears/r-ear-flap-decr": 0.45,
    "eyes/l-eye-bag-decr": 0.5,
    "eyes/r-eye-bag-decr": 0.5,
    "eyes/l-eye-scale-incr": 0.25,
    "eyes/r-eye-scale-incr": 0.25,
    "expression/units/caucasian/mouth-corner-puller": 0.2,
    "expression/units/caucasian/eye-left-closure": 0.12,
    "expression/units/caucasian/eye-right-closure": 0.12,
}


@dataclass(frozen=True)
class Look:
    """Colours are linear sRGB."""

    face: dict[str, float]
    skin: Colour
    lips: Colour
    iris: Colour
    hair: Colour
    hairstyle: Literal["bun", "curls", "ponytail"]
    knit: Colour
    skirt: Colour
    pleats: int


LOOKS = {
    "classic": Look(
        face=_EVERY_FACE
        | {
            "mouth/mouth-lowerlip-volume-incr": 0.3,
            "mouth/mouth-upperlip-volume-incr": 0.3,
            "nose/nose-scale-horiz-decr": 0.25,
        },
        skin=(0.42, 0.235, 0.15),
        lips=(0.3, 0.075, 0.065),
        iris=(0.05, 0.022, 0.009),
        hair=(0.02, 0.011, 0.007),
        hairstyle="bun",
        knit=(0.018, 0.016, 0.016),
        skirt=(0.56, 0.48, 0.37),
        pleats=64,
    ),
    "bold": Look(
        face=_EVERY_FACE
        | {
            "macrodetails/african-female-young": 0.6,
            "macrodetails/caucasian-female-young": -0.48,
            "macrodetails/asian-female-young": -0.12,
        },
        skin=(0.15, 0.068, 0.037),
        lips=(0.125, 0.034, 0.03),
        iris=(0.025, 0.011, 0.005),
        hair=(0.011, 0.007, 0.005),
        hairstyle="curls",
        knit=(0.6, 0.54, 0.46),
        skirt=(0.27, 0.075, 0.035),
        pleats=40,
    ),
    "fresh": Look(
        face=_EVERY_FACE
        | {
            "macrodetails/caucasian-female-young": 0.3,
            "macrodetails/african-female-young": -0.2,
            "macrodetails/asian-female-young": -0.1,
            "mouth/mouth-lowerlip-volume-incr": 0.45,
            "mouth/mouth-upperlip-volume-incr": 0.4,
            "nose/nose-scale-horiz-decr": 0.2,
            "nose/nose-point-up": 0.25,
        },
        skin=(0.56, 0.355, 0.265),
        lips=(0.41, 0.115, 0.1),
        iris=(0.06, 0.09, 0.06),
        hair=(0.17, 0.052, 0.018),
        hairstyle="ponytail",
        knit=(0.085, 0.14, 0.1),
        skirt=(0.022, 0.035, 0.075),
        pleats=84,
    ),
}
