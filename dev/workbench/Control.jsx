export default function Control({ control: { label, options }, value, onInput }) {
  if (!options) {
    return (
      <label className="control">
        {label}
        <input type="checkbox" role="switch" checked={value} onChange={() => onInput(!value)} />
      </label>
    );
  }

  return (
    <div className="control" role="group" aria-label={label}>
      <span>{label}</span>
      {Object.entries(options).map(([optionLabel, optionValue]) => (
        <button
          key={optionLabel}
          aria-pressed={value === undefined ? undefined : value === optionValue}
          onClick={() => onInput(optionValue)}
        >
          {optionLabel}
        </button>
      ))}
    </div>
  );
}
