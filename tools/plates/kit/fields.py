"""Tileable noise and blurs. Painting a texture once is far cheaper than shading it per ray."""

from typing import Any

import numpy as np
from numpy.typing import NDArray

Field = NDArray[Any]


def noise(
    size: int,
    seed: int,
    cycles: tuple[float, float],
    falloff: float = 1.0,
    stretch: float = 1.0,
) -> Field:
    """Unit-variance noise between two frequencies, drawn out along x by `stretch`."""
    across = np.fft.rfftfreq(size, 1 / size).astype(np.float32)[None, :] * stretch
    down = np.fft.fftfreq(size, 1 / size).astype(np.float32)[:, None]
    frequency = np.hypot(across, down)
    lowest, highest = cycles
    gain = (frequency + lowest) ** -falloff * np.exp(-((frequency / highest) ** 2))
    gain *= 1 - np.exp(-((frequency / lowest) ** 2))
    parts = np.random.default_rng(seed).standard_normal((*gain.shape, 2), np.float32)
    field = np.fft.irfft2(parts.view(np.complex64)[..., 0] * gain, (size, size))
    return np.asarray(field / field.std(), np.float32)


def coordinates(size: int) -> tuple[Field, Field]:
    steps = (np.arange(size, dtype=np.float32) + 0.5) / size
    return steps[None, :], steps[:, None]


def ramp(field: Field, low: float, high: float) -> Field:
    """A smooth step from 0 at `low` to 1 at `high`."""
    t = np.clip((field - low) / (high - low), 0, 1)
    return np.asarray(t * t * (3 - 2 * t))


def srgb(colour: str) -> Field:
    return np.frombuffer(bytes.fromhex(colour.removeprefix("#")), np.uint8) / np.float32(255)


def linear(encoded: Field) -> Field:
    return np.where(encoded <= 0.04045, encoded / 12.92, ((encoded + 0.055) / 1.055) ** 2.4)


def paint(under: Field | str, colour: Field | str, cover: Field) -> Field:
    base = srgb(under) if isinstance(under, str) else under
    top = srgb(colour) if isinstance(colour, str) else colour
    return np.asarray(base + (top - base) * np.clip(cover, 0, 1)[..., None], np.float32)


def shade(picture: Field, change: Field) -> Field:
    return np.asarray(picture * (1 + change[..., None]), np.float32)


def lens_blur(picture: Field, radius: float) -> Field:
    """Spreads each pixel over a disc, as an open lens does. `radius` is a share of the width."""
    reach = radius * picture.shape[1]
    margin = int(reach) + 2
    padded = np.pad(picture, ((margin, margin), (margin, margin), (0, 0)), "reflect")
    height, width = padded.shape[:2]
    distance = np.hypot(
        np.fft.fftfreq(height, 1 / height)[:, None], np.fft.fftfreq(width, 1 / width)[None, :]
    )
    disc = np.clip((reach - distance) / 2 + 0.5, 0, 1)
    spectrum = np.fft.rfft2(padded, axes=(0, 1)) * np.fft.rfft2(disc / disc.sum())[..., None]
    blurred = np.fft.irfft2(spectrum, (height, width), axes=(0, 1))
    return np.asarray(np.maximum(blurred[margin:-margin, margin:-margin], 0), np.float32)
