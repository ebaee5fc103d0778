import {useState} from 'react';

/** Keeps the latest `value` that was present, so that a form outlives its record. */
export function useLastPresentValue<Value>(value: Value): Value {
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
