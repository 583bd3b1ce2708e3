"""Renders campaign plates: `python -m figures MPFB2 carry salon`, or all with no names."""

import argparse
import time
from pathlib import Path

import bpy  # noqa: F401

from .body import Body
from .looks import LOOKS
from .plates import PLATES
from .scenes import SCENES, render_scene
from .shoot import shoot

OUT = Path(__file__).parents[3] / "packages/imaging/plates/figures"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data", type=Path, metavar="MPFB2", help="MakeHuman's data folder")
    parser.add_argument("plates", nargs="*", default=[*PLATES, *SCENES], metavar="[LOOK:]PLATE")
    parser.add_argument("--out", type=Path, default=OUT)
    parser.add_argument("--scale", type=float, default=1, help="0.25 gives quick drafts")
    parser.add_argument("--threads", type=int, default=0, help="0 takes every core")
    arguments = parser.parse_args()
    settings = (arguments.out, arguments.scale, arguments.threads)
    bodies = {name: Body(arguments.data, look) for name, look in LOOKS.items()}
    for plate in arguments.plates:
        start = time.process_time()
        chosen, _, name = plate.rpartition(":")
        if name in SCENES:
            render_scene(name, *settings)
        else:
            for look in [chosen] if chosen else LOOKS:
                shoot(bodies[look], look, name, *settings)
        print(f"{plate} took {time.process_time() - start:.0f} CPU s", flush=True)


if __name__ == "__main__":
    main()
