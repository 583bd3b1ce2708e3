"""Skin, eyes, hair and cloth. Patterns follow the `rest` attribute, so they move with a pose."""

from typing import Any

import bpy

from kit.materials import add_node, set_inputs

from .body import Body
from .looks import Colour


def scaled(colour: Colour, red: float, green: float, blue: float) -> Colour:
    return colour[0] * red, colour[1] * green, colour[2] * blue


def _opaque(value: Any) -> Any:
    return (*value, 1) if isinstance(value, tuple) else value


class Shader:
    """A principled material whose methods add nodes and return their output."""

    def __init__(self, **inputs: Any) -> None:
        self.material = bpy.data.materials.new("material")
        self._tree = self.material.node_tree
        self.surface = self._tree.nodes["Principled BSDF"]
        self.set(**inputs)

    def set(self, **inputs: Any) -> Any:
        named = {name.replace("_", " "): _opaque(value) for name, value in inputs.items()}
        set_inputs(self._tree, self.surface, named)
        return self.material

    def node(self, kind: str, inputs: dict[str | int, Any], **settings: Any) -> Any:
        return add_node(self._tree, kind, inputs, **settings).outputs

    def field(self, name: str) -> Any:
        return self.node("Attribute", {}, attribute_name=name)["Vector"]

    def axes(self, name: str) -> Any:
        return self.node("SeparateXYZ", {0: self.field(name)})

    def math(self, operation: str, a: Any, b: Any = 0) -> Any:
        return self.node("Math", {0: a, 1: b}, operation=operation)[0]

    def mix(self, share: Any, a: Any, b: Any) -> Any:
        return self.node("MixRGB", {0: share, 1: _opaque(a), 2: _opaque(b)})[0]

    def remap(self, value: Any, *ends: float) -> Any:
        return self.node("MapRange", dict(enumerate((value, *ends))))[0]

    def noise(self, scale: float, detail: float = 1) -> Any:
        inputs: dict[str | int, Any] = {0: self.field("rest"), "Scale": scale, "Detail": detail}
        return self.node("TexNoise", inputs)[0]

    def bump(self, height: Any, strength: float) -> Any:
        return self.node("Bump", {"Height": height, "Strength": strength, "Distance": 0.0005})[0]


def skin(body: Body) -> Any:
    """The `paint` attribute holds blush, the scalp under the hair, and shadow round the eyes."""
    look = body.look
    shader = Shader(Subsurface_Weight=1, Subsurface_Radius=[1, 0.4, 0.25], Subsurface_Scale=0.003)
    shader.surface.subsurface_method = "BURLEY"

    def region(name: str) -> Any:
        image = bpy.data.images.load(str(body.data / f"textures/mpfb_{name}.jpg"))
        image.colorspace_settings.name = "Non-Color"
        return shader.node("TexImage", {}, image=image)[0]

    blush, scalp, eyeshadow = shader.axes("paint")
    blotches, pores = shader.noise(28, 3), shader.noise(520)
    colour: Any = look.skin
    for share, tone in (
        (shader.remap(blotches, 0.3, 0.7), scaled(look.skin, 0.94, 0.86, 0.88)),
        (blush, scaled(look.skin, 0.95, 0.6, 0.66)),
        (shader.remap(pores, 0.5, 0.8, 0, 0.55), scaled(look.skin, 0.72, 0.58, 0.54)),
        (shader.remap(shader.noise(130, 0), 0.8, 0.86, 0, 0.4), scaled(look.skin, 0.5, 0.36, 0.3)),
        (shader.math("MULTIPLY", region("lips"), 0.85), look.lips),
        (region("fingernails"), scaled(look.lips, 1.2, 1.7, 1.7)),
        (eyeshadow, scaled(look.skin, 0.36, 0.28, 0.28)),
        (scalp, scaled(look.hair, 0.7, 0.7, 0.7)),
    ):
        colour = shader.mix(share, colour, tone)
    sheen = shader.remap(blotches, 0.3, 0.7, 0.42, 0.54)
    return shader.set(
        Base_Color=colour,
        Roughness=shader.math("SUBTRACT", sheen, shader.math("MULTIPLY", region("lips"), 0.17)),
        Specular_IOR_Level=shader.remap(scalp, 0, 1, 0.36, 0.05),
        Normal=shader.bump(pores, 0.3),
    )


def eye(iris: Colour) -> Any:
    """The `rest` attribute is the direction from the eyeball's centre; the pupil is at -Y."""
    shader = Shader(Roughness=0.08)
    _, depth, height = shader.axes("rest")
    fibres = shader.mix(shader.noise(30), scaled(iris, 0.4, 0.4, 0.4), scaled(iris, 1.8, 1.8, 1.8))
    colour = shader.mix(shader.remap(depth, -0.6, -0.85), (0.42, 0.25, 0.21), (0.5, 0.45, 0.41))
    for start, end, tone in (
        (-0.875, -0.9, (0.008, 0.006, 0.005)),
        (-0.905, -0.93, fibres),
        (-0.983, -0.988, (0.002, 0.002, 0.002)),
    ):
        colour = shader.mix(shader.remap(depth, start, end), colour, tone)
    lid_shadow = shader.remap(height, -0.1, 0.3, 0, 0.7)
    return shader.set(Base_Color=shader.mix(lid_shadow, colour, (0.01, 0.006, 0.005)))


def hair(colour: Colour, roughness: float = 0.4) -> Any:
    shader = Shader(Roughness=roughness, Specular_IOR_Level=0.25)
    shade = shader.math("MULTIPLY", shader.axes("shade")[0], 0.5)
    return shader.set(Base_Color=shader.mix(shade, (0, 0, 0), scaled(colour, 2, 2, 2)))


def cloth(colour: Colour, *, ribbed: bool) -> Any:
    """The `rib` attribute runs across the body in X and the sleeves in Y; Z is past the seam."""
    shader = Shader(Roughness=0.8, Sheen_Weight=0.1, Specular_IOR_Level=0.15)
    dark, light = scaled(colour, 0.75, 0.75, 0.75), scaled(colour, 1.22, 1.22, 1.22)
    yarn = shader.noise(420)
    if ribbed:
        on_body, on_sleeve, seam = shader.axes("rib")
        across = shader.mix(shader.math("GREATER_THAN", seam), on_body, on_sleeve)
        ribs = shader.math("SINE", shader.math("MULTIPLY", across, 1150))
        ribs = shader.math("MULTIPLY", ribs, shader.remap(shader.math("ABSOLUTE", seam), 0, 0.004))
        yarn = shader.math("ADD", yarn, shader.math("MULTIPLY", ribs, 0.14))
        shader.set(Normal=shader.bump(ribs, 0.45))
    return shader.set(Base_Color=shader.mix(yarn, dark, light))


def parts() -> Any:
    """Shows the `parts` attribute as flat colour, for the masks."""
    shader = Shader(Base_Color=(0, 0, 0), Specular_IOR_Level=0, Emission_Strength=1)
    shader.material.cycles.emission_sampling = "NONE"
    return shader.set(Emission_Color=shader.field("parts"))
