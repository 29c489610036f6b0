"""Maps regression scores to probabilities."""

from dataclasses import dataclass

import numpy as np
from scipy.optimize import minimize
from scipy.special import log_softmax, softmax

INITIAL_SCALE = 10


@dataclass(frozen=True)
class Calibration:
    """The logits are `scale * scores + bias`."""

    scale: float
    bias: np.ndarray

    def compute_probabilities(self, scores: np.ndarray) -> np.ndarray:
        return softmax(self.scale * scores + self.bias, axis=1)


def fit_calibration(
    scores: np.ndarray,
    class_indices: np.ndarray,
    sample_weights: np.ndarray | None = None,
    fits_last_bias: bool = True,
) -> Calibration:
    """Minimizes the log loss of held-out `scores` over the scale and the last class's bias."""

    def create_calibration(parameters: np.ndarray) -> Calibration:
        bias = np.zeros(scores.shape[1])
        if fits_last_bias:
            bias[-1] = parameters[1]
        return Calibration(parameters[0], bias)

    def compute_log_loss(parameters: np.ndarray) -> float:
        calibration = create_calibration(parameters)
        log_probabilities = log_softmax(calibration.scale * scores + calibration.bias, axis=1)
        log_likelihoods = log_probabilities[np.arange(len(scores)), class_indices]
        return -np.average(log_likelihoods, weights=sample_weights)

    return create_calibration(minimize(compute_log_loss, [INITIAL_SCALE, 0], method="L-BFGS-B").x)
