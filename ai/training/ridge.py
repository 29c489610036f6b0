"""Ridge regression in its dual form, which gives exact cross-validation without refitting."""

import numpy as np
import scipy.linalg

from dataset import Dataset


class RidgeRegression:
    """Fits `targets`, which has one row for each element of `row_indices`.

    `nuisance_kernel` adds regressors that absorb variance during fitting and are dropped from
    every prediction.
    """

    def __init__(
        self,
        dataset: Dataset,
        row_indices: np.ndarray,
        targets: np.ndarray,
        penalty: float,
        nuisance_kernel: np.ndarray | float = 0,
    ):
        self.dataset = dataset
        self.row_indices = row_indices
        self.gram_matrix = dataset.gram_matrix[np.ix_(row_indices, row_indices)]
        system = (self.gram_matrix + nuisance_kernel).astype(np.float32)
        system[np.diag_indices_from(system)] += penalty
        self.inverse = scipy.linalg.inv(system, assume_a="pos")
        self.target_mean = targets.mean(axis=0)
        self.coefficients = self.inverse @ (targets - self.target_mean)

    def compute_weights(self) -> np.ndarray:
        """Returns the matrix for which `features @ weights + target_mean` gives the scores."""
        shape = len(self.dataset.features), self.coefficients.shape[1]
        coefficients = np.zeros(shape, np.float32)
        coefficients[self.row_indices] = self.coefficients
        return self.dataset.features.T @ coefficients

    def predict_leave_one_out(self) -> np.ndarray:
        return self.predict_leave_group_out(np.arange(len(self.row_indices)))

    def predict_leave_group_out(self, groups: np.ndarray) -> np.ndarray:
        """Scores each row with the model that is fitted without any row of its group."""
        scores = self.gram_matrix @ self.coefficients + self.target_mean
        for group in np.unique(groups):
            members = np.flatnonzero(groups == group)
            inverse_rows = self.inverse[members]
            residuals = np.linalg.solve(inverse_rows[:, members], self.coefficients[members])
            scores[members] -= self.gram_matrix[members] @ inverse_rows.T @ residuals
        return scores
