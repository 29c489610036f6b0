import { splitIntoChunks } from '../collections';
import { createMatrix, type Matrix, multiplyMatrices, stackRows } from './matrix';

const DEFAULT_TILE_SIZE = 512;

/**
 * Returns the upper triangular U for which U Uᵀ is the inverse of X Xᵀ + constant + diag(penalties),
 * where X has the given `rows`. Uᵀ is the inverse Cholesky factor, built one row of tiles at a time.
 */
export async function factorGramInverse(
  rows: Float32Array[],
  penalties: number[],
  constant: number,
  tileSize = DEFAULT_TILE_SIZE,
): Promise<Matrix> {
  const blocks = splitIntoChunks(rows, tileSize).map(stackRows);
  const result = createMatrix(rows.length, rows.length);
  const inverseTiles: Matrix[][] = [];

  for (const [blockIndex, block] of blocks.entries()) {
    const offset = blockIndex * tileSize;
    const gramTiles: Matrix[] = [];
    for (const earlierBlock of blocks.slice(0, blockIndex)) {
      const options = { transposesRight: true, addend: stackRows([[constant]]) };
      gramTiles.push(await multiplyMatrices(block, earlierBlock, options));
    }
    const diagonalTile = await multiplyMatrices(block, block, {
      transposesRight: true,
      addend: createDiagonalAddend(penalties.slice(offset, offset + block.rowCount), constant),
    });

    const tiles = await computeNextTileRow(inverseTiles, gramTiles, diagonalTile);
    tiles.forEach((tile, index) => copyTransposed(tile, result, index * tileSize, offset));
    inverseTiles.push(tiles);
  }
  return result;
}

async function computeNextTileRow(
  inverseTiles: Matrix[][],
  gramTiles: Matrix[],
  diagonalTile: Matrix,
): Promise<Matrix[]> {
  let schurComplement = diagonalTile;
  const products: Matrix[] = [];
  for (const tileRow of inverseTiles) {
    let factorTile = createMatrix(1, 1);
    for (const [index, tile] of tileRow.entries()) {
      const options = { transposesRight: true, addend: factorTile };
      factorTile = await multiplyMatrices(gramTiles[index] as Matrix, tile, options);
    }
    for (const [index, tile] of tileRow.entries()) {
      products[index] = await multiplyMatrices(factorTile, tile, { addend: products[index] });
    }
    const options = { transposesRight: true, factor: -1, addend: schurComplement };
    schurComplement = await multiplyMatrices(factorTile, factorTile, options);
  }

  const lastTile = invertCholeskyFactor(schurComplement);
  const tiles = products.map((product) => multiplyMatrices(lastTile, product, { factor: -1 }));
  return [...(await Promise.all(tiles)), lastTile];
}

/** The recurrence of `computeNextTileRow` for tiles of one element. */
function invertCholeskyFactor({ rowCount: size, values }: Matrix): Matrix {
  const inverseRows: Float64Array[] = [];
  for (let rowIndex = 0; rowIndex < size; rowIndex++) {
    const offset = rowIndex * size;
    const row = new Float64Array(size);
    row[rowIndex] = 1;
    let pivot = values[offset + rowIndex] as number;
    for (const [earlierIndex, earlierRow] of inverseRows.entries()) {
      let factor = 0;
      for (let index = 0; index <= earlierIndex; index++) {
        factor += (values[offset + index] as number) * (earlierRow[index] as number);
      }
      for (let index = 0; index <= earlierIndex; index++) {
        (row[index] as number) -= factor * (earlierRow[index] as number);
      }
      pivot -= factor ** 2;
    }
    if (!(pivot > 0)) throw new Error(`Cholesky pivot ${rowIndex} is ${pivot}, expected above 0`);
    const diagonal = Math.sqrt(pivot);
    inverseRows.push(row.map((value) => value / diagonal));
  }
  return stackRows(inverseRows);
}

function createDiagonalAddend(penalties: number[], constant: number): Matrix {
  const size = penalties.length;
  const matrix = createMatrix(size, size);
  matrix.values.fill(constant);
  penalties.forEach((penalty, index) => (matrix.values[index * (size + 1)] = constant + penalty));
  return matrix;
}

function copyTransposed(source: Matrix, target: Matrix, top: number, left: number): void {
  for (let column = 0; column < source.columnCount; column++) {
    const offset = (top + column) * target.columnCount + left;
    for (let row = 0; row < source.rowCount; row++) {
      target.values[offset + row] = source.values[row * source.columnCount + column] as number;
    }
  }
}
