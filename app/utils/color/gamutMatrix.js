const D65_WHITE = [0.3127, 0.329];

function getDotProduct(first, second) {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

function getDeterminant([first, second, third]) {
  return getDotProduct(first, [
    second[1] * third[2] - second[2] * third[1],
    second[2] * third[0] - second[0] * third[2],
    second[0] * third[1] - second[1] * third[0],
  ]);
}

/** Returns the weights of three `columns` whose sum is `target`, by Cramer's rule. */
function solveLinearSystem(columns, target) {
  return columns.map((_, replacedIndex) => {
    const replaced = columns.map((column, index) => (index === replacedIndex ? target : column));
    return getDeterminant(replaced) / getDeterminant(columns);
  });
}

function convertToXyz([x, y]) {
  return [x / y, 1, (1 - x - y) / y];
}

/** Returns the XYZ of each primary, scaled so that the three sum to white. */
function getPrimaryColumns({ red, green, blue }) {
  const columns = [red, green, blue].map(convertToXyz);
  const weights = solveLinearSystem(columns, convertToXyz(D65_WHITE));
  return columns.map((column, index) => column.map((value) => value * weights[index]));
}

/** Returns the column-major 3 × 3 matrix that converts linear RGB between two D65 gamuts. */
export function getGamutMatrix(sourcePrimaries, targetPrimaries) {
  const targetColumns = getPrimaryColumns(targetPrimaries);
  return getPrimaryColumns(sourcePrimaries).flatMap((xyz) => solveLinearSystem(targetColumns, xyz));
}
