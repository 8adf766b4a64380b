"""A SIMD vector type for Numba, whose own vectoriser skips loops as short as a row of channels.

In a compiled function, `+` and `*` combine a vector with another vector or with a scalar.
"""

import operator
from collections.abc import Callable
from typing import Any, TypeVar, cast

import numba
from llvmlite import ir
from numba import extending, types
from numba.core import cgutils

LANE_COUNT = 8
FLOAT_BYTES = 4
LLVM_VECTOR = ir.VectorType(ir.FloatType(), LANE_COUNT)

Function = TypeVar("Function", bound=Callable[..., Any])


def compile_function(function: Function) -> Function:
    """Compile `function` with Numba on its first call, and cache the result on disk."""
    return cast(Function, numba.njit(function, cache=True, fastmath=True, error_model="numpy"))


class VectorType(types.Type):  # type: ignore[misc]
    """Numba's type of LANE_COUNT float32 values in one register."""


VECTOR = VectorType("vector")
extending.register_model(VectorType)(
    lambda manager, vector_type: extending.models.PrimitiveModel(manager, vector_type, LLVM_VECTOR)
)


def emit_vector(context: Any, builder: Any, value: Any, value_type: Any) -> Any:
    """Emit `value` as a vector. A scalar fills every lane."""
    if value_type == VECTOR:
        return value
    scalar = context.cast(builder, value, value_type, types.float32)
    vector = LLVM_VECTOR(ir.Undefined)
    for lane in range(LANE_COUNT):
        vector = builder.insert_element(vector, scalar, cgutils.int32_t(lane))
    return vector


def emit_pointer(context: Any, builder: Any, signature: Any, arguments: Any) -> Any:
    """Emit the address of array[indices], the first two `arguments`."""
    array_type = signature.args[0]
    array = context.make_array(array_type)(context, builder, arguments[0])
    indices = cgutils.unpack_tuple(builder, arguments[1])
    pointer = cgutils.get_item_pointer(context, builder, array_type, array, indices)
    return builder.bitcast(pointer, LLVM_VECTOR.as_pointer())


def define_splat(_typing_context: Any, scalar: Any) -> Any:
    """splat(scalar) returns `scalar` in every lane."""

    def emit_code(context: Any, builder: Any, _signature: Any, arguments: Any) -> Any:
        return emit_vector(context, builder, arguments[0], scalar)

    return VECTOR(scalar), emit_code


def define_load(_typing_context: Any, array: Any, indices: Any) -> Any:
    """load_vector(array, indices) reads the float32 values that start at array[indices]."""

    def emit_code(context: Any, builder: Any, signature: Any, arguments: Any) -> Any:
        return builder.load(emit_pointer(context, builder, signature, arguments), align=FLOAT_BYTES)

    check_array_type(array)
    return VECTOR(array, indices), emit_code


def define_store(_typing_context: Any, array: Any, indices: Any, vector: Any) -> Any:
    """store_vector(array, indices, vector) writes where `load_vector` reads."""

    def emit_code(context: Any, builder: Any, signature: Any, arguments: Any) -> None:
        pointer = emit_pointer(context, builder, signature, arguments)
        builder.store(arguments[2], pointer, align=FLOAT_BYTES)

    check_array_type(array)
    return types.void(array, indices, vector), emit_code


def define_lane_sum(_typing_context: Any, vector: Any) -> Any:
    """sum_lanes(vector) returns the sum of the lanes."""

    def emit_code(_context: Any, builder: Any, _signature: Any, arguments: Any) -> Any:
        function_type = ir.FunctionType(ir.FloatType(), [ir.FloatType(), LLVM_VECTOR])
        name = f"llvm.vector.reduce.fadd.v{LANE_COUNT}f32"
        function = cgutils.get_or_insert_function(builder.module, function_type, name)
        return builder.call(function, [ir.FloatType()(0), arguments[0]], fastmath=["fast"])

    return types.float32(vector), emit_code


def check_array_type(array: Any) -> None:
    """Fail the compilation unless the Numba type `array` is contiguous float32."""
    if array.dtype != types.float32 or array.layout != "C":
        raise TypeError(f"array must be C-contiguous float32, got {array}")


def register_operator(operation: Callable[[Any, Any], Any], instruction: str) -> None:
    """Compile `operation` to the LLVM `instruction` when its left operand is a vector."""

    def emit_code(context: Any, builder: Any, signature: Any, arguments: Any) -> Any:
        right = emit_vector(context, builder, arguments[1], signature.args[1])
        return getattr(builder, instruction)(arguments[0], right, flags=["fast"])

    def get_result_type(left: Any, _right: Any) -> Any:
        return VECTOR if left == VECTOR else None

    extending.type_callable(operation)(lambda _context: get_result_type)
    extending.lower_builtin(operation, VectorType, types.Any)(emit_code)


splat = extending.intrinsic(define_splat)
load_vector = extending.intrinsic(define_load)
store_vector = extending.intrinsic(define_store)
sum_lanes = extending.intrinsic(define_lane_sum)
register_operator(operator.add, "fadd")
register_operator(operator.iadd, "fadd")
register_operator(operator.mul, "fmul")


@compile_function
def add_vector(array: Any, indices: tuple[Any, ...], vector: Any) -> None:
    """Add `vector` to the values that start at array[indices]."""
    store_vector(array, indices, load_vector(array, indices) + vector)
