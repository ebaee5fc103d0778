interface Props {
  label: string;
  unit: string;
  min: number;
  max: number;
  value: number;
  onChange(value: number): void;
}

const Slider = ({label, unit, onChange, ...range}: Props) => (
  <label className="row">
    <span>{label}</span>
    <input
      type="range"
      {...range}
      onChange={event => onChange(event.target.valueAsNumber)}
    />
    <b>
      {range.value} {unit}
    </b>
  </label>
);

export default Slider;
