"""Writes graph.onnx: DINOv2-small without weights, followed by parameter-free pooling.

Each initializer is external data at its byte offset in the published model.safetensors.

    pip install onnx
    python server/model/encoder/export_graph.py .data/model
"""

import json
import struct
import sys
from pathlib import Path

import numpy as np
import onnx
from onnx import TensorProto, helper, numpy_helper

GRAPH_PATH = Path(__file__).with_name("graph.onnx")
WEIGHTS_FILE_NAME = "model.safetensors"
INPUT_SIZE, PATCH_SIZE, PRETRAINED_GRID_SIZE = 224, 14, 37
WIDTH, HEAD_COUNT, LAYER_COUNT = 384, 6, 12
GRID_SIZE = INPUT_SIZE // PATCH_SIZE
TOKEN_COUNT = GRID_SIZE**2 + 1
PIXEL_MEAN = np.float32([0.485, 0.456, 0.406]) * 255
PIXEL_DEVIATION = np.float32([0.229, 0.224, 0.225]) * 255


class GraphBuilder:
    """Each `add_` method returns the name of the value that it adds."""

    def __init__(self, weights_path: Path):
        with weights_path.open("rb") as weights_file:
            (header_size,) = struct.unpack("<Q", weights_file.read(8))
            self.header = json.loads(weights_file.read(header_size))
        self.data_offset = 8 + header_size
        self.nodes = []
        self.initializers = {}

    def add_weight(self, name: str) -> str:
        start, end = self.header[name]["data_offsets"]
        tensor = TensorProto(name=name, data_type=TensorProto.FLOAT, dims=self.header[name]["shape"])
        tensor.data_location = TensorProto.EXTERNAL
        tensor.external_data.add(key="location", value=WEIGHTS_FILE_NAME)
        tensor.external_data.add(key="offset", value=str(self.data_offset + start))
        tensor.external_data.add(key="length", value=str(end - start))
        self.initializers[name] = tensor
        return name

    def add_constant(self, value) -> str:
        name = f"constant_{len(self.initializers)}"
        self.initializers[name] = numpy_helper.from_array(np.asarray(value), name)
        return name

    def add_node(self, operator: str, *inputs, **attributes) -> str:
        names = [item if isinstance(item, str) else self.add_constant(item) for item in inputs]
        output = f"value_{len(self.nodes)}"
        self.nodes.append(helper.make_node(operator, names, [output], **attributes))
        return output

    def add_layer(self, operator: str, tokens: str, prefix: str, **attributes) -> str:
        parameters = self.add_weight(f"{prefix}.weight"), self.add_weight(f"{prefix}.bias")
        return self.add_node(operator, tokens, *parameters, **attributes)

    def add_linear(self, tokens: str, prefix: str) -> str:
        return self.add_layer("Gemm", tokens, prefix, transB=1)

    def add_normalization(self, tokens: str, prefix: str) -> str:
        return self.add_layer("LayerNormalization", tokens, prefix, epsilon=1e-6)

    def add_permutation(self, value: str, shape: list[int], axes: list[int]) -> str:
        return self.add_node("Transpose", self.add_node("Reshape", value, shape), perm=axes)


def add_input_tokens(graph: GraphBuilder) -> str:
    add = graph.add_node
    pixels = add("Div", add("Sub", add("Cast", "pixels", to=TensorProto.FLOAT), PIXEL_MEAN), PIXEL_DEVIATION)
    patches = graph.add_permutation(pixels, [GRID_SIZE, PATCH_SIZE, GRID_SIZE, PATCH_SIZE, 3], [0, 2, 4, 1, 3])
    kernel = add("Reshape", graph.add_weight("embeddings.patch_embeddings.projection.weight"), [WIDTH, -1])
    bias = graph.add_weight("embeddings.patch_embeddings.projection.bias")
    patches = add("Gemm", add("Reshape", patches, [GRID_SIZE**2, -1]), kernel, bias, transB=1)
    class_token = add("Reshape", graph.add_weight("embeddings.cls_token"), [1, WIDTH])

    positions = add("Reshape", graph.add_weight("embeddings.position_embeddings"), [-1, WIDTH])
    grid = add("Slice", positions, [1], [PRETRAINED_GRID_SIZE**2 + 1], [0])
    grid = graph.add_permutation(grid, [1, PRETRAINED_GRID_SIZE, PRETRAINED_GRID_SIZE, WIDTH], [0, 3, 1, 2])
    grid = add("Resize", grid, "", "", [1, WIDTH, GRID_SIZE, GRID_SIZE], mode="cubic")
    patches = add("Add", patches, graph.add_permutation(grid, [WIDTH, -1], [1, 0]))
    return add("Concat", add("Add", class_token, add("Slice", positions, [0], [1], [0])), patches, axis=0)


def add_transformer_layer(graph: GraphBuilder, tokens: str, prefix: str) -> tuple[str, str]:
    """Returns the output tokens and the attention matrix."""
    add = graph.add_node
    head_shape = [TOKEN_COUNT, HEAD_COUNT, WIDTH // HEAD_COUNT]
    normalized = graph.add_normalization(tokens, f"{prefix}.norm1")
    query, key, value = (
        graph.add_permutation(graph.add_linear(normalized, f"{prefix}.attention.attention.{name}"), head_shape, axes)
        for name, axes in [("query", [1, 0, 2]), ("key", [1, 2, 0]), ("value", [1, 0, 2])]
    )
    attention = add("Softmax", add("Mul", add("MatMul", query, key), np.float32(head_shape[2] ** -0.5)))
    update = add("Reshape", add("Transpose", add("MatMul", attention, value), perm=[1, 0, 2]), [-1, WIDTH])
    update = graph.add_linear(update, f"{prefix}.attention.output.dense")
    tokens = add("Add", tokens, add("Mul", update, graph.add_weight(f"{prefix}.layer_scale1.lambda1")))

    update = graph.add_linear(graph.add_normalization(tokens, f"{prefix}.norm2"), f"{prefix}.mlp.fc1")
    update = graph.add_linear(add("Gelu", update), f"{prefix}.mlp.fc2")
    return add("Add", tokens, add("Mul", update, graph.add_weight(f"{prefix}.layer_scale2.lambda1"))), attention


def add_pooling(graph: GraphBuilder, layer_outputs: list[str], attention: str) -> list[str]:
    """Returns the pooled blocks and the patch tokens, in the order that src/vision/features.ts describes."""
    add = graph.add_node
    tokens = {layer: graph.add_normalization(layer_outputs[layer], "layernorm") for layer in (8, 10, 11, 12)}
    patches = {layer: add("Slice", value, [1], [TOKEN_COUNT], [0]) for layer, value in tokens.items()}
    weights = add("ReduceMean", add("Slice", attention, [0, 1], [1, TOKEN_COUNT], [1, 2]), [0], keepdims=0)
    weights = add("Div", weights, add("ReduceSum", weights))
    means = {layer: add("MatMul", weights, patches[layer]) for layer in (12, 11, 10)}
    residuals = [add("Sub", patches[layer], means[layer]) for layer in (12, 10)]
    deviations = [add("Sqrt", add("MatMul", weights, add("Mul", value, value))) for value in residuals]
    pooled = [add("Slice", tokens[12], [0], [1], [0]), *means.values(), *deviations, add("ReduceMean", patches[8], [0])]
    return [*pooled, patches[11]]


def export_graph(model_directory: Path) -> None:
    graph = GraphBuilder(model_directory / WEIGHTS_FILE_NAME)
    layer_outputs = [add_input_tokens(graph)]
    for index in range(LAYER_COUNT):
        tokens, attention = add_transformer_layer(graph, layer_outputs[-1], f"encoder.layer.{index}")
        layer_outputs.append(tokens)
    blocks = add_pooling(graph, layer_outputs, attention)
    definition = helper.make_graph(
        [*graph.nodes, helper.make_node("Concat", blocks, ["embedding"], axis=0)],
        "dinov2_small_pooled",
        [helper.make_tensor_value_info("pixels", TensorProto.UINT8, [INPUT_SIZE, INPUT_SIZE, 3])],
        [helper.make_tensor_value_info("embedding", TensorProto.FLOAT, [len(blocks) - 1 + GRID_SIZE**2, WIDTH])],
        graph.initializers.values(),
    )
    onnx.save(helper.make_model(definition, opset_imports=[helper.make_opsetid("", 20)], ir_version=9), GRAPH_PATH)


if __name__ == "__main__":
    export_graph(Path(sys.argv[1]))
