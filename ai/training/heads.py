"""Trains and calibrates the four heads, and prints their cross-validated figures."""

import numpy as np

from calibration import Calibration, fit_calibration
from dataset import Dataset
from export_head import Head
from ridge import RidgeRegression

HEALTHY = "healthy"
RIDGE_PENALTY = 0.1
# The assumed share of scans that show a species without training photos.
UNKNOWN_SPECIES_PRIOR = 0.25
MIN_CERTAIN_CONFIDENCE = 0.4
# Prior variance of the condition head's per-host intercepts.
HOST_INTERCEPT_VARIANCE = 0.1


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
    known_scores = append_zero_column(ridge.predict_leave_one_out()[is_species_photo])
    unknown_scores = append_zero_column(
        ridge.predict_leave_group_out(class_indices)[is_species_photo]
    )
    calibration = fit_calibration(
        np.concatenate([known_scores, unknown_scores]),
        np.concatenate([known_indices, np.full_like(known_indices, unknown_index)]),
        np.repeat([1 - UNKNOWN_SPECIES_PRIOR, UNKNOWN_SPECIES_PRIOR], len(known_indices)),
    )

    known = calibration.compute_probabilities(known_scores)[:, :-1]
    unknown = calibration.compute_probabilities(unknown_scores)[:, :-1]
    is_correct = np.argsort(-known, axis=1)[:, :3] == known_indices[:, None]
    is_certain = known.max(axis=1) >= MIN_CERTAIN_CONFIDENCE
    print_rate("Species top-1", is_correct[:, 0])
    print_rate("Species top-3", is_correct.any(axis=1))
    print_rate("Known species answered with certainty", is_certain)
    print_rate("Certain answers that are correct", is_correct[is_certain, 0])
    print_rate("Unknown species accepted", unknown.max(axis=1) >= MIN_CERTAIN_CONFIDENCE)

    weights = append_zero_column(ridge.compute_weights())
    return create_head(weights, append_zero_column(ridge.target_mean), calibration)


def train_condition_head(dataset: Dataset, excluded_hosts: list[str]) -> Head:
    """Classes: healthy, sick. A species photo without a condition label counts as healthy."""
    is_included = (dataset.kinds != "not-plant") & ~np.isin(dataset.species, excluded_hosts)
    row_indices = np.flatnonzero(is_included)
    problem_codes = dataset.problem_codes[row_indices]
    is_labeled = problem_codes != ""
    is_sick = is_labeled & (problem_codes != HEALTHY)
    class_indices = is_sick.astype(int)

    # An intercept for each host absorbs the host's share of sick photos, so that the weights
    # are fitted to the differences within a host.
    hosts = np.where(is_labeled, dataset.species[row_indices], "")
    host_indices = np.unique(hosts, return_inverse=True)[1]
    shares_host = (host_indices[:, None] == host_indices) & (hosts != "")
    ridge = RidgeRegression(
        dataset,
        row_indices,
        encode_one_hot(class_indices, 2),
        RIDGE_PENALTY,
        nuisance_kernel=np.float32(HOST_INTERCEPT_VARIANCE) * shares_host,
    )
    scores = ridge.predict_leave_one_out()
    calibration = fit_calibration(scores[is_labeled], class_indices[is_labeled])

    is_predicted_sick = calibration.compute_probabilities(scores).argmax(axis=1) == 1
    print_rate("Sick photos classified as healthy", ~is_predicted_sick[is_sick])
    print_rate("Healthy photos classified as sick", is_predicted_sick[problem_codes == HEALTHY])
    print_rate("Unlabeled photos classified as sick", is_predicted_sick[~is_labeled])
    return create_head(ridge.compute_weights(), ridge.target_mean, calibration)


def train_problem_head(dataset: Dataset, problem_codes: list[str]) -> Head:
    """Classes: `problem_codes`, each pooled over its hosts."""
    row_indices = np.flatnonzero(np.isin(dataset.problem_codes, problem_codes))
    class_indices = np.array(
        [problem_codes.index(code) for code in dataset.problem_codes[row_indices]]
    )
    targets = encode_one_hot(class_indices, len(problem_codes))
    ridge = RidgeRegression(dataset, row_indices, targets, RIDGE_PENALTY)
    scores = ridge.predict_leave_one_out()
    calibration = fit_calibration(scores, class_indices, fits_last_bias=False)

    print_rate("Problem top-1 without the host", scores.argmax(axis=1) == class_indices)
    return create_head(ridge.compute_weights(), ridge.target_mean, calibration)
