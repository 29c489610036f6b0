"""Writes the weightless encoder graph: RGB pixels of any size in, features and objects out."""

import argparse
from pathlib import Path

import numpy as np
from onnx import ModelProto, TensorProto, helper

from checkpoint import read_tensor_locations
from efficientnet import EfficientNetLite, FeatureMap
from graph_builder import GraphBuilder

PIXEL_MEAN = 127
PIXEL_SCALE = 128
NEWTON_SCHULZ_ITERATION_COUNT = 6
# Spreads the probability over related ImageNet classes, since few photos show exactly one of them.
OBJECT_TEMPERATURE = 2


def add_pixel_normalization(builder: GraphBuilder, pixels: str) -> FeatureMap:
    image = builder.add_node("Cast", pixels, to=TensorProto.FLOAT)
    image = builder.add_node("Transpose", image, perm=[0, 3, 1, 2])
    image = builder.add_node("Sub", image, builder.add_constant(PIXEL_MEAN))
    return FeatureMap(builder.add_node("Div", image, builder.add_constant(PIXEL_SCALE)), 3)


def add_matrix_square_roots(builder: GraphBuilder, matrix: str) -> tuple[str, str]:
    """Approximates the square root and its inverse, up to a scale, by Newton-Schulz iteration."""
    root = builder.add_node("Div", matrix, builder.add_node("ReduceL2", matrix))
    identity = builder.add_node("EyeLike", matrix)
    inverse_root = identity
    for _ in range(NEWTON_SCHULZ_ITERATION_COUNT):
        step = builder.add_node("Gemm", inverse_root, root, identity, alpha=-0.5, beta=1.5)
        root = builder.add_node("MatMul", root, step)
        inverse_root = builder.add_node("MatMul", step, inverse_root)
    return root, inverse_root


def add_second_order_pooling(
    builder: GraphBuilder, features: FeatureMap, has_few_positions: bool
) -> str:
    """Pools `features` to the upper triangle of the square root of its second-moment matrix."""
    size = features.channel_count
    columns = builder.add_node("Reshape", features.name, builder.add_constant([size, -1], np.int64))
    if has_few_positions:
        # (X X')^(1/2) = X (X' X)^(-1/2) X', which iterates on the smaller matrix.
        similarities = builder.add_node("Gemm", columns, columns, transA=1)
        _, inverse_root = add_matrix_square_roots(builder, similarities)
        whitened = builder.add_node("MatMul", columns, inverse_root)
        root = builder.add_node("Gemm", whitened, columns, transB=1)
    else:
        moments = builder.add_node("Gemm", columns, columns, transB=1)
        root, _ = add_matrix_square_roots(builder, moments)
    root = builder.add_node("Flatten", root, axis=0)
    indices = np.ravel_multi_index(np.triu_indices(size), (size, size))
    return builder.add_node("Gather", root, builder.add_constant(indices, np.int32), axis=1)


def build_encoder(checkpoint_path: Path) -> ModelProto:
    builder = GraphBuilder()
    backbone = EfficientNetLite(builder, read_tensor_locations(checkpoint_path))
    *_, fifth_stage, sixth_stage, last_stage = backbone.add_stages(
        add_pixel_normalization(builder, "pixels")
    )
    blocks = [
        add_second_order_pooling(builder, fifth_stage, has_few_positions=False),
        add_second_order_pooling(builder, sixth_stage, has_few_positions=True),
    ]
    unit_blocks = [builder.add_node("LpNormalization", block) for block in blocks]
    builder.add_node("Concat", *unit_blocks, axis=1, output="features")

    logits = backbone.add_classifier(last_stage)
    logits = builder.add_node("Div", logits, builder.add_constant(OBJECT_TEMPERATURE))
    builder.add_node("Softmax", logits, output="objects")
    return builder.build_model(
        [helper.make_tensor_value_info("pixels", TensorProto.UINT8, [1, "height", "width", 3])],
        [
            helper.make_tensor_value_info(name, TensorProto.FLOAT, [1, f"{name}_length"])
            for name in ("features", "objects")
        ],
    )


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--output", type=Path, default=Path("ai/model/encoder.onnx"))
    arguments = parser.parse_args()
    arguments.output.write_bytes(build_encoder(arguments.checkpoint).SerializeToString())
