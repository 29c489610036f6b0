"""Trains and calibrates the heads, and prints their cross-validated figures."""

import numpy as np

from calibration import Calibration, fit_calibration
from dataset import Condition, Dataset, get_condition
from export_head import Head
from ridge import RidgeRegression

RIDGE_PENALTY = 0.1
MIN_CERTAIN_CONFIDENCE = 0.4
# Candidates for the assumed share of scans that show a species without training photos. The
# lowest one whose certain answers reach MIN_CERTAIN_ACCURACY in cross-validation is used.
UNKNOWN_SPECIES_PRIORS = (0.2, 0.3, 0.4, 0.5)
MIN_CERTAIN_ACCURACY = 0.96
MIN_MEAN_CLASS_SCORE = 0.1
# Down-weights the species photos without a condition label, which are presumed healthy.
PRESUMED_HEALTHY_PENALTY = 30
# Target of the classes that have a photo's code on another host, so that hosts share symptoms.
SHARED_CODE_TARGET = 0.3


def encode_one_hot(class_indices: np.ndarray, class_count: int) -> np.ndarray:
    """A class index outside the range gives a row of zeros."""
    return (class_indices[:, None] == np.arange(class_count)).astype(np.float32)


def append_zero_column(values: np.ndarray) -> np.ndarray:
    return np.concatenate([values, np.zeros_like(values[..., :1])], axis=-1)


def print_rate(name: str, outcomes: np.ndarray) -> None:
    print(f"{name}: {outcomes.mean():.1%} of {len(outcomes)}", flush=True)


def create_head(weights: np.ndarray, intercepts: np.ndarray, calibration: Calibration) -> Head:
    return Head(calibration.scale * weights, calibration.scale * intercepts + calibration.bias)


def train_plant_head(dataset: Dataset) -> Head:
    """Classes: plant, non-plant."""
    is_non_plant = dataset.kinds == "not-plant"
    class_indices = is_non_plant.astype(int)
    targets = encode_one_hot(class_indices, 2)
    ridge = RidgeRegression(dataset, np.arange(len(targets)), targets, RIDGE_PENALTY)
    scores = ridge.predict_leave_one_out()
    calibration = fit_calibration(scores, class_indices)

    is_rejected = calibration.compute_probabilities(scores).argmax(axis=1) == 1
    print_rate("Non-plants rejected", is_rejected[is_non_plant])
    print_rate("Plants rejected", is_rejected[~is_non_plant])
    return create_head(ridge.compute_weights(), ridge.target_mean, calibration)


def has_certain_species(scores: np.ndarray, calibration: Calibration) -> np.ndarray:
    species_probabilities = calibration.compute_probabilities(scores)[:, :-1]
    return species_probabilities.max(axis=1) >= MIN_CERTAIN_CONFIDENCE


def train_species_head(dataset: Dataset, species_names: list[str]) -> Head:
    """Classes: `species_names`, then an unknown class with a constant logit."""
    row_indices = np.flatnonzero((dataset.species != "") | (dataset.kinds == "not-plant"))
    unknown_index = len(species_names)
    class_indices = np.array(
        [species_names.index(name) if name else unknown_index for name in dataset.species]
    )[row_indices]
    targets = encode_one_hot(class_indices, len(species_names))
    ridge = RidgeRegression(dataset, row_indices, targets, RIDGE_PENALTY)

    # Each photo is scored twice: without itself, and without its species as an unknown plant.
    is_species_photo = dataset.kinds[row_indices] == "species"
    known_indices = class_indices[is_species_photo]
    known_scores = ridge.predict_leave_one_out()[is_species_photo]
    unknown_scores = ridge.predict_leave_group_out(class_indices)[is_species_photo]
    class_scales = compute_class_scales(known_scores, known_indices)
    calibration = calibrate_species_scores(
        append_zero_column(class_scales * known_scores),
        append_zero_column(class_scales * unknown_scores),
        known_indices,
    )

    weights = append_zero_column(class_scales * ridge.compute_weights())
    return create_head(weights, append_zero_column(class_scales * ridge.target_mean), calibration)


def compute_class_scales(scores: np.ndarray, class_indices: np.ndarray) -> np.ndarray:
    """Partly equalizes the classes, since ridge regression shrinks rare and varied ones most."""
    is_member = encode_one_hot(class_indices, scores.shape[1])
    mean_scores = (scores * is_member).sum(axis=0) / np.maximum(is_member.sum(axis=0), 1)
    return 1 / np.sqrt(np.maximum(mean_scores, MIN_MEAN_CLASS_SCORE))


def calibrate_species_scores(
    known_scores: np.ndarray, unknown_scores: np.ndarray, known_indices: np.ndarray
) -> Calibration:
    unknown_index = known_scores.shape[1] - 1
    is_correct = np.argsort(-known_scores[:, :-1], axis=1)[:, :3] == known_indices[:, None]
    for unknown_prior in UNKNOWN_SPECIES_PRIORS:
        calibration = fit_calibration(
            np.concatenate([known_scores, unknown_scores]),
            np.concatenate([known_indices, np.full_like(known_indices, unknown_index)]),
            np.repeat([1 - unknown_prior, unknown_prior], len(known_indices)),
        )
        is_certain = has_certain_species(known_scores, calibration)
        if is_correct[is_certain, 0].mean() >= MIN_CERTAIN_ACCURACY:
            break

    print(f"Unknown species prior: {unknown_prior}")
    print_rate("Species top-1", is_correct[:, 0])
    print_rate("Species top-3", is_correct.any(axis=1))
    print_rate("Known species answered with certainty", is_certain)
    print_rate("Certain answers that are correct", is_correct[is_certain, 0])
    print_rate("Unknown species accepted", has_certain_species(unknown_scores, calibration))
    return calibration


def train_condition_head(
    dataset: Dataset, conditions: list[Condition], excluded_hosts: list[str]
) -> Head:
    """Classes: `conditions`. No photo of `excluded_hosts` is used."""
    is_included = (dataset.kinds != "not-plant") & ~np.isin(dataset.species, excluded_hosts)
    row_indices = np.flatnonzero(is_included)
    class_indices = np.array([conditions.index(get_condition(dataset, row)) for row in row_indices])
    codes = np.array([condition.code for condition in conditions])
    targets = encode_one_hot(class_indices, len(conditions))
    targets[codes[class_indices, None] == codes] += SHARED_CODE_TARGET

    is_labeled = dataset.problem_codes[row_indices] != ""
    penalties = np.where(is_labeled, RIDGE_PENALTY, PRESUMED_HEALTHY_PENALTY)
    ridge = RidgeRegression(dataset, row_indices, targets, penalties)
    scores = ridge.predict_leave_one_out()[is_labeled]
    labeled_indices = class_indices[is_labeled]
    calibration = fit_calibration(scores, labeled_indices, fits_last_bias=False)

    is_correct = codes[scores.argmax(axis=1)] == codes[labeled_indices]
    print_rate("Condition top-1, host unknown", is_correct)
    return create_head(ridge.compute_weights(), ridge.target_mean, calibration)
