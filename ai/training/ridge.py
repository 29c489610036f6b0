"""Ridge regression in its dual form, which gives exact cross-validation without refitting."""

import numpy as np
import scipy.linalg

from dataset import Dataset


class RidgeRegression:
    """Fits `targets`, which has one row for each element of `row_indices`.

    `penalty` is a scalar or has one element for each row; a higher penalty lowers a row's weight.
    """

    def __init__(
        self,
        dataset: Dataset,
        row_indices: np.ndarray,
        targets: np.ndarray,
        penalty: np.ndarray | float,
    ):
        self.dataset = dataset
        self.row_indices = row_indices
        self.targets = targets
        system = dataset.gram_matrix[np.ix_(row_indices, row_indices)]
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
        """Scores each row with the model that is fitted without that row."""
        return self.targets - self.coefficients / self.inverse.diagonal()[:, None]

    def predict_leave_group_out(self, groups: np.ndarray) -> np.ndarray:
        """Scores each row with the model that is fitted without any row of its group."""
        scores = self.targets.copy()
        for group in np.unique(groups):
            members = np.flatnonzero(groups == group)
            inverse_block = self.inverse[np.ix_(members, members)]
            scores[members] -= np.linalg.solve(inverse_block, self.coefficients[members])
        return scores
