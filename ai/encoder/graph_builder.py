"""Accumulates the nodes and initializers of an ONNX graph."""

import math

import numpy as np
from onnx import ModelProto, TensorProto, helper, numpy_helper

from checkpoint import TensorLocation

OPSET_VERSION = 17
IR_VERSION = 8
FLOAT32_BYTE_COUNT = 4


class GraphBuilder:
    """Each `add_` method returns the name of the tensor that it defines."""

    def __init__(self):
        self.nodes = []
        self.initializers = []

    def add_node(self, operator: str, *inputs: str, output: str = "", **attributes) -> str:
        name = output or f"{operator}_{len(self.nodes)}"
        self.nodes.append(helper.make_node(operator, inputs, [name], **attributes))
        return name

    def add_constant(self, value, dtype=np.float32) -> str:
        name = f"constant_{len(self.initializers)}"
        self.initializers.append(numpy_helper.from_array(np.asarray(value, dtype), name))
        return name

    def add_external_tensor(self, location: TensorLocation) -> str:
        """Defines a float32 tensor that ONNX Runtime reads from the checkpoint file."""
        # Kernels are strided views of storage that is in TensorFlow's axis order.
        storage_axes = np.argsort(location.strides, kind="stable")[::-1]
        tensor = TensorProto(
            name=f"parameter_{len(self.initializers)}",
            data_type=TensorProto.FLOAT,
            dims=[location.shape[axis] for axis in storage_axes],
            data_location=TensorProto.EXTERNAL,
        )
        byte_count = math.prod(location.shape) * FLOAT32_BYTE_COUNT
        tensor.external_data.add(key="location", value=location.file_name)
        tensor.external_data.add(key="offset", value=str(location.byte_offset))
        tensor.external_data.add(key="length", value=str(byte_count))
        self.initializers.append(tensor)
        return self.add_node("Transpose", tensor.name, perm=np.argsort(storage_axes).tolist())

    def build_model(self, inputs: list, outputs: list) -> ModelProto:
        graph = helper.make_graph(self.nodes, "main", inputs, outputs, self.initializers)
        opset = helper.make_opsetid("", OPSET_VERSION)
        return helper.make_model(graph, opset_imports=[opset], ir_version=IR_VERSION)
