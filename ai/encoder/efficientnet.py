"""Adds an EfficientNet-Lite backbone to an ONNX graph."""

from dataclasses import dataclass

from checkpoint import TensorLocation
from graph_builder import GraphBuilder

BATCH_NORM_EPSILON = 1e-3
# Stride of the first block of each stage; the stage's other blocks have stride 1.
STAGE_STRIDES = (1, 2, 2, 2, 1, 2, 1)


@dataclass(frozen=True)
class FeatureMap:
    """A tensor of shape (1, channel_count, height, width)."""

    name: str
    channel_count: int


class EfficientNetLite:
    def __init__(self, builder: GraphBuilder, tensors: dict[str, TensorLocation]):
        self.builder = builder
        self.tensors = tensors

    def add_stages(self, image: FeatureMap) -> list[FeatureMap]:
        """Returns the output of each stage. `image` ranges from -1 to 1."""
        features = self._add_relu6(self._add_convolution(image, "_conv_stem", "_bn0", stride=2))
        block_count = sum(name.endswith("_project_conv.weight") for name in self.tensors)
        stages = []
        for block_index in range(block_count):
            prefix = f"_blocks.{block_index}."
            output_channel_count = self.tensors[f"{prefix}_project_conv.weight"].shape[0]
            stride = 1
            if output_channel_count != features.channel_count:
                stride = STAGE_STRIDES[len(stages)]
                stages.append(features)
            features = self._add_block(features, prefix, stride)
            stages[-1] = features
        return stages

    def add_classifier(self, last_stage: FeatureMap) -> str:
        """Returns the logits of ImageNet's classes."""
        features = self._add_relu6(self._add_convolution(last_stage, "_conv_head", "_bn1"))
        means = self.builder.add_node("GlobalAveragePool", features.name)
        return self.builder.add_node(
            "Gemm",
            self.builder.add_node("Flatten", means),
            self.builder.add_external_tensor(self.tensors["_fc.weight"]),
            self.builder.add_external_tensor(self.tensors["_fc.bias"]),
            transB=1,
        )

    def _add_block(self, block_input: FeatureMap, prefix: str, stride: int) -> FeatureMap:
        """Adds an inverted residual block."""
        features = block_input
        if f"{prefix}_expand_conv.weight" in self.tensors:
            features = self._add_convolution(features, f"{prefix}_expand_conv", f"{prefix}_bn0")
            features = self._add_relu6(features)
        features = self._add_convolution(
            features, f"{prefix}_depthwise_conv", f"{prefix}_bn1", stride
        )
        activation = self._add_relu6(features)
        output = self._add_convolution(activation, f"{prefix}_project_conv", f"{prefix}_bn2")
        if output.channel_count == block_input.channel_count:
            residual_sum = self.builder.add_node("Add", output.name, block_input.name)
            output = FeatureMap(residual_sum, output.channel_count)
        return output

    def _add_convolution(
        self, features: FeatureMap, convolution: str, batch_norm: str, stride: int = 1
    ) -> FeatureMap:
        kernel = self.tensors[f"{convolution}.weight"]
        output_channel_count, group_channel_count, *kernel_shape = kernel.shape
        convolved = self.builder.add_node(
            "Conv",
            features.name,
            self.builder.add_external_tensor(kernel),
            kernel_shape=kernel_shape,
            strides=[stride, stride],
            group=features.channel_count // group_channel_count,
            auto_pad="SAME_UPPER",
        )
        parameters = [
            self.builder.add_external_tensor(self.tensors[f"{batch_norm}.{name}"])
            for name in ("weight", "bias", "running_mean", "running_var")
        ]
        normalized = self.builder.add_node(
            "BatchNormalization", convolved, *parameters, epsilon=BATCH_NORM_EPSILON
        )
        return FeatureMap(normalized, output_channel_count)

    def _add_relu6(self, features: FeatureMap) -> FeatureMap:
        bounds = self.builder.add_constant(0), self.builder.add_constant(6)
        clipped = self.builder.add_node("Clip", features.name, *bounds)
        return FeatureMap(clipped, features.channel_count)
