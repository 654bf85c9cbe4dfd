export function createMemoryTokenStore(initialValue = null) {
  let storedValue = initialValue;
  return {
    readValue: async () => storedValue,
    writeValue: async (value) => {
      storedValue = value;
    },
  };
}

export function createFakeNetworkMonitor() {
  const listeners = new Set();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline: (value) => {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
