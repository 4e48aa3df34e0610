import { useEffect, useRef } from 'react';

/** The value of the last render, for work that outlives the render that began it. */
export function useLatest<Value>(value: Value) {
  const latest = useRef(value);
  useEffect(() => {
    latest.current = value;
  });
  return latest;
}
