interface Props<Value> {
  label: string;
  /** Each option's value, by its text. */
  options: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
}

const SegmentedControl = <Value extends string | boolean>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => (
  <div className="row" role="group" aria-label={label}>
    <span>{label}</span>
    <div className="segments">
      {Object.entries(options).map(([text, optionValue]) => (
        <button
          key={text}
          aria-pressed={optionValue === value}
          onClick={() => onChange(optionValue)}>
          {text}
        </button>
      ))}
    </div>
  </div>
);

export default SegmentedControl;
