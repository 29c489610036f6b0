"""Writes a calibrated linear classifier as an ONNX graph: features in, probabilities out."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
from onnx import TensorProto, helper

from graph_builder import GraphBuilder

INT8_MAX = 127


@dataclass(frozen=True)
class Head:
    """The logits are `normalized_features @ weights + bias`."""

    weights: np.ndarray
    bias: np.ndarray


def write_head(head: Head, feature_mean: np.ndarray, output_path: Path) -> None:
    """Quantizes the weights to int8, with one scale for each class."""
    class_scales = np.maximum(np.abs(head.weights).max(axis=0), np.finfo(np.float32).eps) / INT8_MAX
    quantized_weights = np.round(head.weights / class_scales)

    builder = GraphBuilder()
    features = builder.add_node("Sub", "features", builder.add_constant(feature_mean))
    features = builder.add_node("LpNormalization", features)
    weights = builder.add_node(
        "Cast", builder.add_constant(quantized_weights, np.int8), to=TensorProto.FLOAT
    )
    logits = builder.add_node("MatMul", features, weights)
    logits = builder.add_node("Mul", logits, builder.add_constant(class_scales))
    logits = builder.add_node("Add", logits, builder.add_constant(head.bias))
    builder.add_node("Softmax", logits, output="probabilities")

    feature_count, class_count = head.weights.shape
    model = builder.build_model(
        [helper.make_tensor_value_info("features", TensorProto.FLOAT, [1, feature_count])],
        [helper.make_tensor_value_info("probabilities", TensorProto.FLOAT, [1, class_count])],
    )
    output_path.parent.mkdir(parents=True, exist_ok=True)
    output_path.write_bytes(model.SerializeToString())
