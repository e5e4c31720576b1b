/** A value that calls each subscriber at once, and again on every change. */
export function createObservable<Value>(initialValue: Value) {
  const handlers = new Set<(value: Value) => void>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue: (value: Value) => {
      currentValue = value;
      for (const handler of [...handlers]) handler(value);
    },
    subscribe: (handler: (value: Value) => void) => {
      handlers.add(handler);
      handler(currentValue);
      return () => void handlers.delete(handler);
    },
  };
}
