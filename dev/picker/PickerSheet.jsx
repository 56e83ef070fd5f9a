import { useState } from "react";
import "./PickerSheet.css";
import SampleOption from "./SampleOption";

function openDialog(dialog) {
  dialog?.showModal();
}

export default function PickerSheet({ title, samples, isDirectory, onPick }) {
  const [selection, setSelection] = useState(isDirectory ? samples : []);
  const areAllSelected = selection.length === samples.length;

  function toggleSample(sample) {
    const others = selection.filter((other) => other !== sample);
    setSelection(selection.includes(sample) ? others : [...others, sample]);
  }

  return (
    <dialog
      ref={openDialog}
      className="picker"
      aria-label="System picker"
      onClose={() => onPick([])}
    >
      <header>
        <button onClick={() => onPick([])}>Cancel</button>
        <h1>{title}</h1>
        <button
          disabled={selection.length === 0}
          onClick={() => onPick(selection.map((sample) => sample.createFile()))}
        >
          {isDirectory ? "Open" : "Add"}
        </button>
      </header>

      <label className="computer-row">
        Choose from computer
        <input
          type="file"
          multiple
          webkitdirectory={isDirectory ? "" : undefined}
          onChange={(event) => onPick([...event.target.files])}
        />
      </label>

      <div className="samples-heading">
        <h2>{isDirectory ? "Sample Looks" : "Samples"}</h2>
        {!isDirectory && (
          <button onClick={() => setSelection(areAllSelected ? [] : samples)}>
            {areAllSelected ? "Deselect all" : "Select all"}
          </button>
        )}
      </div>
      <div className="samples">
        {samples.map((sample) => (
          <SampleOption
            key={sample.name}
            sample={sample}
            isSelected={selection.includes(sample)}
            onToggle={isDirectory ? null : () => toggleSample(sample)}
          />
        ))}
      </div>
    </dialog>
  );
}
