"""Renders the Studio plates: `python render_sets.py marble wood:above`, or all with no names."""

import argparse
import time
from collections.abc import Callable
from pathlib import Path

from kit.cycles import new_scene
from sets import cafe, coast, concepts, garden, lawn, loft
from sets.plate import Quality, render_draft, render_plate
from sets.stage import VIEWS, Stage, View, place_camera

PLATES = Path(__file__).parents[2] / "packages/imaging/plates/sets"
DRAFT = Quality(480, 6)
FINAL = Quality(2048, 4)
SMOOTH = Quality(384, 48, lossless=True)
"""The sweep has no detail to keep, but shows any blotch."""

BUILDERS: dict[str, Callable[[View], Stage]] = {
    "sweep": concepts.sweep,
    "marble": concepts.marble,
    "wood": concepts.wood,
    "linen": concepts.linen,
    "concrete": concepts.concrete,
    "slate": concepts.slate,
    "cafe": cafe.build,
    "garden": garden.build,
    "lawn": lawn.build,
    "coast": coast.build,
    "loft": loft.build,
    "loft-floor": loft.build_floor,
}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("plates", nargs="*", default=list(BUILDERS), metavar="SET[:ANGLE]")
    parser.add_argument("--out", type=Path, default=PLATES)
    parser.add_argument("--draft", action="store_true", help="one small picture a plate")
    parser.add_argument("--threads", type=int, default=0, help="0 takes every core")
    arguments = parser.parse_args()
    for plate in arguments.plates:
        name, _, angle = plate.partition(":")
        for view in (view for view in VIEWS if angle in ("", view.name)):
            if view.flat and name.endswith("-floor"):
                continue  # Lying flat, large things share the set's own plate.
            start = time.process_time()
            new_scene(arguments.threads)
            place_camera(view)
            stage = BUILDERS[name](view)
            folder = arguments.out / name
            folder.mkdir(parents=True, exist_ok=True)
            if arguments.draft:
                render_draft(view, folder, DRAFT)
            else:
                render_plate(stage, view, folder, SMOOTH if name == "sweep" else FINAL)
            print(f"{name}:{view.name} took {time.process_time() - start:.0f} CPU s", flush=True)


if __name__ == "__main__":
    main()
