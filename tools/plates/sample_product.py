"""Renders a made-up product on a kitchen table: the photo in the tests and the README.

Usage: python sample_product.py OUT.jpg [HEIGHT]
"""

import math
import sys
from pathlib import Path

import bpy

Colour = tuple[float, float, float]
FONTS = Path(__file__).parents[2] / "node_modules/@expo-google-fonts"
SCRIPT = FONTS / "sacramento/400Regular/Sacramento_400Regular.ttf"
SANS = FONTS / "arimo/700Bold/Arimo_700Bold.ttf"
RADIUS = 0.034
SIDES = 128


def paint(colour: Colour, roughness: float, metallic: float = 0) -> bpy.types.Material:
    material = bpy.data.materials.new("paint")
    inputs = material.node_tree.nodes["Principled BSDF"].inputs
    inputs["Base Color"].default_value = (*colour, 1)
    inputs["Roughness"].default_value = roughness
    inputs["Metallic"].default_value = metallic
    return material


def tiled(first: Colour, second: Colour, size: tuple[float, float]) -> bpy.types.Material:
    material = paint(first, 0.35)
    nodes, links = material.node_tree.nodes, material.node_tree.links
    tiles = nodes.new("ShaderNodeTexBrick")
    tiles.inputs["Color1"].default_value = (*first, 1)
    tiles.inputs["Color2"].default_value = (*second, 1)
    tiles.inputs["Mortar"].default_value = (*(part * 0.35 for part in first), 1)
    tiles.inputs["Scale"].default_value = 1
    tiles.inputs["Mortar Size"].default_value = 0.0012
    tiles.inputs["Brick Width"].default_value, tiles.inputs["Row Height"].default_value = size
    links.new(nodes.new("ShaderNodeTexCoord").outputs["Object"], tiles.inputs["Vector"])
    links.new(tiles.outputs["Color"], nodes["Principled BSDF"].inputs["Base Color"])
    return material


def place(data: bpy.types.ID, material: bpy.types.Material | None = None) -> bpy.types.Object:
    if material:
        data.materials.append(material)
    placed = bpy.data.objects.new(data.name, data)
    bpy.context.collection.objects.link(placed)
    return placed


def turned(profile: list[tuple[float, float]], material: bpy.types.Material) -> bpy.types.Object:
    """A solid of revolution from (radius, height) points."""
    mesh = bpy.data.meshes.new("turned")
    edges = [(index, index + 1) for index in range(len(profile) - 1)]
    mesh.from_pydata([(radius, 0, height) for radius, height in profile], edges, [])
    solid = place(mesh, material)
    solid.modifiers.new("turn", "SCREW").render_steps = SIDES
    solid.modifiers.new("crease", "EDGE_SPLIT")
    return solid


def print_on_label(words: str, font: Path, size: float, height: float) -> None:
    text = bpy.data.curves.new("text", "FONT")
    text.body, text.size, text.align_x = words, size, "CENTER"
    text.font = bpy.data.fonts.load(str(font))
    flat = place(text)
    mesh = bpy.data.meshes.new_from_object(flat)
    bpy.data.objects.remove(flat)
    reach = RADIUS + 0.0006
    for vertex in mesh.vertices:
        turn = vertex.co.x / reach
        vertex.co = (reach * math.sin(turn), -reach * math.cos(turn), height + vertex.co.y)
    mesh.materials.clear()
    place(mesh, paint((0.01, 0.035, 0.025), 0.8))


def bottle() -> None:
    quarter = [step * math.pi / 24 for step in range(13)]
    heel = [(RADIUS - 0.005 + 0.005 * math.sin(a), 0.005 - 0.005 * math.cos(a)) for a in quarter]
    shoulder = [(0.012 + 0.022 * math.cos(a), 0.112 + 0.022 * math.sin(a)) for a in quarter]
    side = [(RADIUS, 0.007), (RADIUS, 0.11)]
    glass = paint((0.004, 0.075, 0.04), 0.12)
    turned([(0, 0), *heel, *side, *shoulder, (0.012, 0.14)], glass)
    turned([(RADIUS + 0.0002, 0.02), (RADIUS + 0.0002, 0.1)], paint((0.85, 0.8, 0.68), 0.7))
    collar = [(0, 0.136), (0.0145, 0.136), (0.0145, 0.152), (0.0135, 0.153), (0, 0.153)]
    turned(collar, paint((0.83, 0.6, 0.28), 0.3, metallic=1))
    black = paint((0.008, 0.008, 0.008), 0.35)
    stem = [(0.0045, 0.153), (0.0045, 0.167), (0.009, 0.168), (0.01, 0.179), (0, 0.18)]
    turned(stem, black)
    spout = turned([(0.0042, 0), (0.003, 0.036), (0, 0.036)], black)
    spout.location, spout.rotation_euler = (0, 0, 0.1752), (0, math.radians(-96), 0.3)
    print_on_label("Fernleaf", SCRIPT, 0.03, 0.066)
    print_on_label("HAND WASH", SANS, 0.0075, 0.051)
    print_on_label("300 ml", SANS, 0.007, 0.028)


def kitchen() -> None:
    corners = [(-2, -2, 0), (2, -2, 0), (2, 2, 0), (-2, 2, 0)]
    table, wall = bpy.data.meshes.new("table"), bpy.data.meshes.new("wall")
    for mesh in (table, wall):
        mesh.from_pydata(corners, [], [(0, 1, 2, 3)])
    planks = place(table, tiled((0.2, 0.11, 0.06), (0.29, 0.18, 0.1), (1.1, 0.07)))
    planks.rotation_euler.z = 0.4
    tiles = place(wall, tiled((0.4, 0.45, 0.47), (0.5, 0.53, 0.52), (0.13, 0.065)))
    tiles.location.y, tiles.rotation_euler = 0.4, (math.pi / 2, 0, 0.4)
    bowl = [(0, 0), (0.04, 0), (0.065, 0.025), (0.08, 0.06), (0.076, 0.06), (0, 0.01)]
    turned(bowl, paint((0.5, 0.5, 0.52), 0.3)).location = (0.18, 0.3, 0)

    window = bpy.data.lights.new("window", "AREA")
    window.shape, window.size, window.size_y, window.energy = "RECTANGLE", 0.5, 1, 11
    light = place(window)
    light.location, light.rotation_euler = (-0.7, -0.55, 0.55), (1.05, 0, -0.9)
    bpy.context.scene.world = bpy.data.worlds.new("room")
    bpy.context.scene.world.node_tree.nodes["Background"].inputs[0].default_value = (0.6,) * 4


def photograph(path: str, height: int) -> None:
    scene = bpy.context.scene
    lens = bpy.data.cameras.new("phone")
    lens.lens, lens.clip_start = 62, 0.01
    scene.camera = place(lens)
    scene.camera.location, scene.camera.rotation_euler.x = (0.004, -0.45, 0.155), math.radians(82)
    scene.render.engine, scene.cycles.samples = "CYCLES", 8
    scene.view_settings.view_transform = "Khronos PBR Neutral"
    scene.render.resolution_x, scene.render.resolution_y = height * 3 // 4, height
    scene.render.image_settings.file_format, scene.render.filepath = "JPEG", path
    bpy.ops.render.render(write_still=True)


if __name__ == "__main__":
    bpy.ops.wm.read_factory_settings(use_empty=True)
    bottle()
    kitchen()
    photograph(sys.argv[1], int(sys.argv[2]) if len(sys.argv) > 2 else 1600)
