import { createRoot } from "react-dom/client";
import PickerSheet from "./PickerSheet";

/**
 * Shows the stand-in for a system picker, and resolves to the chosen Files ([] on cancel).
 * A sample is { name, loadPreview() → CSS image, createFile() → File }, both async.
 */
export async function showPickerSheet({ title, samples, isDirectory = false }) {
  const container = document.body.appendChild(document.createElement("div"));
  const root = createRoot(container);
  const files = await new Promise((resolve) => {
    root.render(
      <PickerSheet title={title} samples={samples} isDirectory={isDirectory} onPick={resolve} />,
    );
  });
  root.unmount();
  container.remove();
  return Promise.all(files);
}
