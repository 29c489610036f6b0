import { InferenceSession, Tensor } from 'onnxruntime-node';
import { SESSION_OPTIONS } from '../../apps/api/src/adapters/recognizer/encoder';
import { DataType, encodeOnnxModel } from './onnx-model';

export interface Matrix {
  rowCount: number;
  columnCount: number;
  /** In row-major order. */
  values: Float32Array;
}

interface ProductOptions {
  transposesLeft?: boolean;
  transposesRight?: boolean;
  factor?: number;
  addend?: Matrix;
}

const sessionsByOptions = new Map<string, Promise<InferenceSession>>();

export function createMatrix(rowCount: number, columnCount: number): Matrix {
  return { rowCount, columnCount, values: new Float32Array(rowCount * columnCount) };
}

export function stackRows(rows: ArrayLike<number>[]): Matrix {
  const matrix = createMatrix(rows.length, rows[0]?.length ?? 0);
  rows.forEach((row, index) => matrix.values.set(row, index * matrix.columnCount));
  return matrix;
}

/** The row shares its memory with the matrix. */
export function getRow({ values, columnCount }: Matrix, index: number): Float32Array {
  return values.subarray(index * columnCount, (index + 1) * columnCount);
}

export function listRows(matrix: Matrix): Float32Array[] {
  return Array.from({ length: matrix.rowCount }, (_, index) => getRow(matrix, index));
}

/** Returns `first + factor * second`. */
export function addVectors(first: ArrayLike<number>, second: ArrayLike<number>, factor = 1) {
  const sum = new Float32Array(first);
  for (let index = 0; index < second.length; index++) {
    (sum[index] as number) += factor * (second[index] as number);
  }
  return sum;
}

export function scaleVector(vector: ArrayLike<number>, factor: number): Float32Array {
  return addVectors(new Float32Array(vector.length), vector, factor);
}

/** Returns `factor * left * right + addend`, computed by ONNX Runtime's vectorized kernel. */
export async function multiplyMatrices(
  left: Matrix,
  right: Matrix,
  { addend = createMatrix(1, 1), ...options }: ProductOptions = {},
): Promise<Matrix> {
  const key = JSON.stringify(options);
  const session = sessionsByOptions.get(key) ?? createProductSession(options);
  sessionsByOptions.set(key, session);

  const inputs = { left: toTensor(left), right: toTensor(right), addend: toTensor(addend) };
  const { dims, data } = (await (await session).run(inputs)).product as Tensor;
  const [rowCount = 0, columnCount = 0] = dims;
  return { rowCount, columnCount, values: data as Float32Array };
}

function toTensor({ values, rowCount, columnCount }: Matrix): Tensor {
  return new Tensor('float32', values, [rowCount, columnCount]);
}

function createProductSession({ transposesLeft, transposesRight, factor = 1 }: ProductOptions) {
  const model = encodeOnnxModel({
    inputs: { left: DataType.FLOAT, right: DataType.FLOAT, addend: DataType.FLOAT },
    outputs: ['product'],
    nodes: [
      {
        operator: 'Gemm',
        inputs: ['left', 'right', 'addend'],
        output: 'product',
        integers: { ...(transposesLeft && { transA: 1 }), ...(transposesRight && { transB: 1 }) },
        floats: { alpha: factor },
      },
    ],
  });
  return InferenceSession.create(model, SESSION_OPTIONS);
}
