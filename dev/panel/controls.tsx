import {useEffect, useState} from 'react';

const REFRESH_INTERVAL_MS = 200;

/** Re-renders on an interval, for fakes that have no change events. Returns the time. */
export function useRefresh(): number {
  const [{timeMs}, setReading] = useState(() => ({timeMs: Date.now()}));
  useEffect(() => {
    const timer = setInterval(() => setReading({timeMs: Date.now()}), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return timeMs;
}

type SelectProps<Value> = {
  label: string;
  values: readonly Value[];
  initialValue?: Value;
  onChange: (value: Value) => void;
};

export function Select<Value extends string>({
  label,
  values,
  initialValue,
  onChange,
}: SelectProps<Value>) {
  return (
    <label>
      {label}
      <select
        aria-label={label}
        defaultValue={initialValue}
        onChange={event => values.filter(value => value === event.target.value).forEach(onChange)}
      >
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}

type ToggleProps = {label: string; onChange: (isOn: boolean) => void};

export function Toggle({label, onChange}: ToggleProps) {
  return (
    <label>
      {label}
      <input type="checkbox" defaultChecked onChange={event => onChange(event.target.checked)} />
    </label>
  );
}
