"""Locates the tensors of a legacy (pre-zip) PyTorch checkpoint, without PyTorch."""

import collections
import pickle
import struct
from dataclasses import dataclass
from pathlib import Path

ELEMENT_SIZES = {"FloatStorage": 4, "LongStorage": 8}
# Magic number, protocol version and system information.
HEADER_PICKLE_COUNT = 3


@dataclass(frozen=True)
class TensorLocation:
    file_name: str
    byte_offset: int
    shape: tuple[int, ...]
    strides: tuple[int, ...]


@dataclass(frozen=True)
class StorageReference:
    key: str
    element_size: int


@dataclass(frozen=True)
class TensorReference:
    storage: StorageReference
    element_offset: int
    shape: tuple[int, ...]
    strides: tuple[int, ...]


def create_tensor_reference(storage, element_offset, shape, strides, *_):
    return TensorReference(storage, element_offset, tuple(shape), tuple(strides))


class CheckpointUnpickler(pickle.Unpickler):
    """Resolves an allow-list of globals only, so that a checkpoint cannot execute code."""

    def find_class(self, module, name):
        if (module, name) == ("collections", "OrderedDict"):
            return collections.OrderedDict
        if (module, name) == ("torch._utils", "_rebuild_tensor_v2"):
            return create_tensor_reference
        if module == "torch" and name in ELEMENT_SIZES:
            return name
        raise pickle.UnpicklingError(f"Global {module}.{name} is not allowed in a checkpoint")

    def persistent_load(self, persistent_id):
        _, storage_type, key, *_ = persistent_id
        return StorageReference(key, ELEMENT_SIZES[storage_type])


def read_tensor_locations(checkpoint_path: Path) -> dict[str, TensorLocation]:
    """Returns the location of each tensor in `checkpoint_path`, by parameter name."""
    with checkpoint_path.open("rb") as file:
        for _ in range(HEADER_PICKLE_COUNT):
            CheckpointUnpickler(file).load()
        tensors = CheckpointUnpickler(file).load()
        storage_keys = CheckpointUnpickler(file).load()

        storages = {tensor.storage.key: tensor.storage for tensor in tensors.values()}
        storage_offsets = {}
        for key in storage_keys:
            (element_count,) = struct.unpack("<q", file.read(8))
            storage_offsets[key] = file.tell()
            file.seek(file.tell() + element_count * storages[key].element_size)

    return {
        name: TensorLocation(
            checkpoint_path.name,
            storage_offsets[tensor.storage.key]
            + tensor.element_offset * tensor.storage.element_size,
            tensor.shape,
            tensor.strides,
        )
        for name, tensor in tensors.items()
    }
