"""Blender materials and images from colours and painted textures."""

import math
from dataclasses import dataclass
from typing import Any

import bpy
import numpy as np

from kit.fields import Field, linear, srgb

Material = Any


@dataclass(frozen=True)
class Texture:
    """A square that tiles."""

    colour: Field
    metres: float
    roughness: float | Field
    relief: Field | None = None
    """Height in metres."""
    specular: float = 0.4


def rgba(colour: str) -> tuple[float, ...]:
    return (*(float(part) for part in linear(srgb(colour))), 1.0)


def to_image(pixels: Field, *, encoded: bool = False) -> Any:
    """Row 0 is the bottom. Encoded pixels are sRGB; the others are taken as they are."""
    height, width = pixels.shape[:2]
    image = bpy.data.images.new("painted", width, height, float_buffer=not encoded)
    filled = np.ones((height, width, 4), np.float32)
    filled[..., :3] = pixels.reshape(height, width, -1)
    image.pixels.foreach_set(filled.ravel())
    return image


def read_image(path: str) -> Field:
    """RGB with row 0 at the bottom."""
    image = bpy.data.images.load(path)
    pixels = np.empty(len(image.pixels), np.float32)
    image.pixels.foreach_get(pixels)
    return pixels.reshape(image.size[1], image.size[0], 4)[..., :3]


def add_node(tree: Any, kind: str, inputs: dict[Any, Any] | None = None, **settings: Any) -> Any:
    node = tree.nodes.new(f"ShaderNode{kind}")
    for name, value in settings.items():
        setattr(node, name, value)
    set_inputs(tree, node, inputs or {})
    return node


def set_inputs(tree: Any, node: Any, inputs: dict[Any, Any]) -> None:
    for name, value in inputs.items():
        if isinstance(value, bpy.types.NodeSocket):
            tree.links.new(value, node.inputs[name])
        else:
            node.inputs[name].default_value = value


def _set_surface(material: Material, inputs: dict[str, Any]) -> Material:
    tree = material.node_tree
    set_inputs(tree, tree.nodes["Principled BSDF"], inputs)
    return material


def set_shader(material: Material, shader: Any) -> Material:
    tree = material.node_tree
    tree.links.new(shader.outputs[0], tree.nodes["Material Output"].inputs[0])
    material.cycles.emission_sampling = "NONE"
    return material


def plain(colour: str, roughness: float = 0.6, metallic: float = 0) -> Material:
    inputs = {"Base Color": rgba(colour), "Roughness": roughness, "Metallic": metallic}
    return _set_surface(bpy.data.materials.new("plain"), inputs)


def glowing(colour: str, strength: float) -> Material:
    material = bpy.data.materials.new("glowing")
    glow = add_node(material.node_tree, "Emission", {0: rgba(colour), 1: strength})
    return set_shader(material, glow)


def textured(
    texture: Texture,
    *,
    upright: bool = False,
    turn: float = 0,
    centre: tuple[float, float] = (0, 0),
) -> Material:
    """Lays a texture on the ground, or on a wall if `upright`."""
    material = bpy.data.materials.new("textured")
    tree = material.node_tree
    position = add_node(tree, "NewGeometry").outputs["Position"]
    x, y, z = add_node(tree, "SeparateXYZ", {0: position}).outputs
    # Adding the third axis carries the pattern round an edge instead of smearing it.
    along = add_node(tree, "Math", {0: y, 1: z}, operation="ADD" if upright else "SUBTRACT")
    placing = {
        0: add_node(tree, "CombineXYZ", {0: x, 1: along.outputs[0]}).outputs[0],
        "Location": (*(0.5 - part / texture.metres for part in centre), 0),
        "Rotation": (0, 0, math.radians(turn)),
        "Scale": (1 / texture.metres,) * 3,
    }
    place = add_node(tree, "Mapping", placing).outputs[0]

    def lookup(pixels: Field, *, encoded: bool = False) -> Any:
        image = to_image(pixels, encoded=encoded)
        return add_node(tree, "TexImage", {0: place}, image=image).outputs[0]

    roughness = texture.roughness
    inputs = {
        "Base Color": lookup(texture.colour, encoded=True),
        "Roughness": lookup(roughness) if isinstance(roughness, np.ndarray) else roughness,
        "Specular IOR Level": texture.specular,
    }
    if texture.relief is not None:
        relief = {"Height": lookup(texture.relief), "Distance": 1}
        inputs["Normal"] = add_node(tree, "Bump", relief).outputs[0]
    return _set_surface(material, inputs)


def foliage(dark: str, light: str) -> Material:
    """Each leaf takes its own shade between two colours, and lets some light through."""
    material = bpy.data.materials.new("foliage")
    tree = material.node_tree
    geometry = add_node(tree, "NewGeometry").outputs
    mottle = add_node(tree, "TexNoise", {"Vector": geometry["Position"], "Scale": 45}).outputs[0]
    pick = add_node(tree, "MixRGB", {0: 0.45, 1: geometry["Random Per Island"], 2: mottle})
    colour = add_node(tree, "MixRGB", {0: pick.outputs[0], 1: rgba(dark), 2: rgba(light)})
    _set_surface(material, {"Base Color": colour.outputs[0], "Roughness": 0.42})
    through = add_node(tree, "BsdfTranslucent", {0: rgba(light)}).outputs[0]
    surface = tree.nodes["Principled BSDF"].outputs[0]
    return set_shader(material, add_node(tree, "MixShader", {0: 0.25, 1: surface, 2: through}))
