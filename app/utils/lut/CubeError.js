/** A fault in a .cube file. The import results show `message` as the reason for the rejection. */
export class CubeError extends Error {
  constructor(reason, lineNumber = null) {
    super(lineNumber === null ? reason : `line ${lineNumber}: ${reason}`);
    this.name = "CubeError";
    this.lineNumber = lineNumber;
  }
}
