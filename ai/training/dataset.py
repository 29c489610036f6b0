"""Loads the labels and the extracted features of the train split."""

import csv
from dataclasses import dataclass
from pathlib import Path

import numpy as np


@dataclass(frozen=True, order=True)
class Condition:
    # The empty string for a condition that applies to any host.
    host: str
    # A problem code or "healthy".
    code: str


@dataclass(frozen=True)
class Dataset:
    """Each array has one row for each photo. An absent label is the empty string."""

    kinds: np.ndarray
    species: np.ndarray
    problem_codes: np.ndarray
    # Centered on `feature_mean`, then scaled to unit length.
    features: np.ndarray
    feature_mean: np.ndarray
    gram_matrix: np.ndarray


def get_condition(dataset: Dataset, row_index: int) -> Condition:
    """A photo without a condition label is presumed healthy, and is not tied to its host."""
    code = str(dataset.problem_codes[row_index])
    return Condition(str(dataset.species[row_index]), code) if code else Condition("", "healthy")


def load_dataset(data_directory: Path, feature_directory: Path, sources: list[str]) -> Dataset:
    """Returns the photos of `sources`, with features averaged over all extracted views."""
    with (data_directory / "plant-photos" / "labels.csv").open(encoding="utf-8") as file:
        rows = [row for row in csv.DictReader(file) if row["split"] == "train"]
    is_selected = np.isin([row["source"] for row in rows], sources)

    view_paths = sorted(feature_directory.glob("*.f32"))
    if not view_paths:
        raise FileNotFoundError(f"{feature_directory} has no .f32 files; run extract-features.ts")
    feature_sum = sum(np.memmap(path, np.float32, mode="r") for path in view_paths)
    features = np.asarray(feature_sum).reshape(len(rows), -1)[is_selected]
    features /= len(view_paths)
    feature_mean = features.mean(axis=0)
    features -= feature_mean
    features /= np.linalg.norm(features, axis=1, keepdims=True)

    def get_column(name: str) -> np.ndarray:
        return np.array([row[name] for row in rows])[is_selected]

    return Dataset(
        kinds=get_column("kind"),
        species=get_column("scientific_name"),
        problem_codes=np.strings.replace(np.strings.lower(get_column("problem")), " ", "-"),
        features=features,
        feature_mean=feature_mean,
        gram_matrix=features @ features.T,
    )
