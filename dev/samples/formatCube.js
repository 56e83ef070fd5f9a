// Test helpers load this file in Node, so it has no imports.

/** Returns the text of a 3D .cube file. `mapColor` maps [r, g, b] in 0 to 1 to the output color. */
export function formatCube({ size, mapColor }) {
  const lines = [`LUT_3D_SIZE ${size}`];
  for (let index = 0; index < size ** 3; index++) {
    const input = [1, size, size ** 2].map(
      (stride) => (Math.floor(index / stride) % size) / (size - 1),
    );
    lines.push(
      mapColor(input)
        .map((value) => value.toFixed(6))
        .join(" "),
    );
  }
  return `${lines.join("\n")}\n`;
}
