// Reports syntax errors in the local modules' Swift. It checks no types. Patched library files are
// left out because the parser rejects valid constructs in them, such as `if let x = try? await`.

import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage } from "@ast-grep/napi";

function findSyntaxErrors(filePath) {
  // The parser represents a missing token, such as a closing brace, as an empty node.
  const rule = { any: [{ kind: "ERROR" }, { regex: "^$" }] };
  const nodes = parse("swift", readFileSync(filePath, "utf8")).root().findAll({ rule });
  return nodes.map((node) => `${filePath}:${node.range().start.line + 1}: syntax error`);
}

registerDynamicLanguage({ swift });

const filePaths = readdirSync("modules", { recursive: true })
  .filter((name) => name.endsWith(".swift"))
  .map((name) => path.join("modules", name));
const errors = filePaths.flatMap(findSyntaxErrors);

errors.forEach((error) => console.error(error));
console.log(`Checked ${filePaths.length} Swift files: ${errors.length} syntax errors`);
process.exitCode = errors.length > 0 ? 1 : 0;
