"""MakeHuman's CC0 base mesh, shaped into one look, with its joints and skin weights."""

import gzip
import json
from collections import defaultdict
from pathlib import Path
from typing import Any

import numpy as np

from .geometry import Array, folded, length, neighbour_mean, ramp
from .looks import BODY_TARGETS, Look

HAND = ("wrist", "finger", "metacarpal")
FOREARM = (*HAND, "lowerarm")
ARM = (*FOREARM, "upperarm")
SHIN = ("lowerleg", "foot", "toe")


def _upright_metres(points: Array) -> Array:
    return np.asarray(points[:, [0, 2, 1]] * [0.1, -0.1, 0.1])


class Body:
    """The figure at rest. `points` is the skin; MakeHuman's helper shapes follow it in the file."""

    def __init__(self, data: Path, look: Look) -> None:
        self.data = data
        self.look = look
        self._read_mesh()
        self._all += self._morph(BODY_TARGETS)
        self._all[:, 2] -= self.points[:, 2].min()
        self.rig: dict[str, Any] = self._read_rig("rig.default.json")
        self._read_weights()
        self._shape_face()
        self._soften_bust()
        self.joints = {bone: self._locate(ends["head"]) for bone, ends in self.rig.items()}
        self.tips = {bone: self._locate(ends["tail"]) for bone, ends in self.rig.items()}
        self.eyes = (self.joints["eye.L"] + self.joints["eye.R"]) / 2
        self.neck = self.joints["neck01"]

    @property
    def points(self) -> Array:
        return self._all[: self.quads.max() + 1]

    def helper(self, name: str) -> Array:
        return np.asarray(self._all[np.unique(self._groups[name])])

    def share(self, bones: tuple[str, ...], side: str = "") -> Array:
        """How much each point belongs to the bones whose names start with any of `bones`."""
        chosen = [w for b, w in self.weights.items() if b.startswith(bones) and b.endswith(side)]
        return np.asarray(np.sum(chosen, axis=0))

    def front(self, x: float, z: float) -> Array:
        """The point of the skin that is seen from the front at (x, z)."""
        near = length(self.points[:, [0, 2]] - [x, z]) < 0.014
        return np.array([x, self.points[near, 1].min(), z])

    def earlobe(self) -> Array:
        """The left lobe: the points that MakeHuman's lobe target moves most."""
        moved = length(self._morph({"ears/l-ear-lobe-incr": 1}))
        return np.asarray(self._all[moved > 0.7 * moved.max()].mean(axis=0))

    def _read_mesh(self) -> None:
        points, uvs = [], []
        self._groups: dict[str, list[list[int]]] = defaultdict(list)
        corners = []
        group = ""
        for line in (self.data / "3dobjs/base.obj").read_text().splitlines():
            match line.split():
                case ["v", *numbers]:
                    points.append(numbers)
                case ["vt", *numbers]:
                    uvs.append(numbers)
                case ["g", name]:
                    group = name
                case ["f", *pairs]:
                    indices = np.array([pair.split("/") for pair in pairs], int) - 1
                    self._groups[group].append(indices[:, 0].tolist())
                    if group == "body":
                        corners.append(indices[:, 1])
        self._all = _upright_metres(np.array(points, float))
        self.quads = np.array(self._groups["body"])
        self.uvs = np.array(uvs, float)[np.array(corners)]

    def _read_rig(self, name: str) -> dict[str, Any]:
        content = json.loads((self.data / "rigs/standard" / name).read_text())
        return dict(content.get("bones", content))

    def _read_weights(self) -> None:
        table = np.zeros((len(self.rig), len(self._all)))
        stored = self._read_rig("weights.default.json")["weights"]
        for row, bone in zip(table, self.rig, strict=True):
            for index, weight in stored.get(bone, []):
                row[index] = weight
        table = table[:, : len(self.points)]
        self.weights = dict(zip(self.rig, table / table.sum(axis=0), strict=True))

    def _morph(self, targets: dict[str, float]) -> Array:
        shift = np.zeros_like(self._all)
        for name, amount in targets.items():
            with gzip.open(self.data / f"targets/{name}.target.gz", "rt") as lines:
                rows = np.array([line.split() for line in lines if line[0].isdigit()], float)
            shift[rows[:, 0].astype(int)] += amount * rows[:, 1:]
        return _upright_metres(shift)

    def _locate(self, end: dict[str, Any]) -> Array:
        if end["strategy"] == "CUBE":
            return np.asarray(self.helper(end["cube_name"]).mean(axis=0))
        indices = end.get("vertex_indices") or [end["vertex_index"]]
        return np.asarray(self._all[indices].mean(axis=0))

    def _shape_face(self) -> None:
        """Ancestry targets reshape the whole body; only what they do to the head is kept."""
        shift = self._morph(self.look.face)
        neck = self._locate(self.rig["neck01"]["head"])
        head = ramp(0.0, 0.06, (self._all - neck) @ [0, -0.6, 1] - 0.02)[:, None]
        self._all += head * (shift - shift[head[:, 0] > 0.99].mean(axis=0))

    def _soften_bust(self) -> None:
        tip = self._locate(self.rig["breast.L"]["tail"])
        near = ramp(0.06, 0.025, length(folded(self.points) - tip))[:, None]
        for _ in range(50):
            self.points[:] += 0.8 * near * (neighbour_mean(self.points, self.quads) - self.points)
