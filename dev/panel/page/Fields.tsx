import type { ReactNode } from 'react';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function ToggleField({ label, value, onChange }: FieldProps<boolean>): ReactNode {
  return (
    <button aria-pressed={value} onClick={() => onChange(!value)}>
      {label}
    </button>
  );
}

export function SelectField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: FieldProps<Value> & { options: Record<Value, string> }): ReactNode {
  return (
    <label>
      <span>{label}</span>
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(options).map(([optionValue, text]) => (
          <option key={optionValue} value={optionValue}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

export interface Range {
  label: string;
  unit: string;
  min: number;
  max: number;
  step?: number;
}

export function RangeField({
  label,
  unit,
  value,
  onChange,
  ...limits
}: FieldProps<number> & Range): ReactNode {
  return (
    <label>
      <span>{label}</span>
      <input
        type="range"
        {...limits}
        value={value}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
      <output>
        {value} {unit}
      </output>
    </label>
  );
}
