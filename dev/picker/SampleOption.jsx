import { useEffect, useState } from "react";

export default function SampleOption({ sample, isSelected, onToggle }) {
  const [backgroundImage, setBackgroundImage] = useState();

  useEffect(() => {
    sample.loadPreview().then(setBackgroundImage);
  }, [sample]);

  return (
    <label className="sample">
      <span className="sample-preview" style={{ backgroundImage }}>
        {onToggle && <input type="checkbox" checked={isSelected} onChange={onToggle} />}
      </span>
      {sample.name}
    </label>
  );
}
