export interface Event<Detail> {
  emit(detail: Detail): void;
  /** Gives the function that stops listening. */
  listen(listener: (detail: Detail) => void): () => void;
}

export function createEvent<Detail>(): Event<Detail> {
  const listeners = new Set<(detail: Detail) => void>();

  return {
    emit: (detail) => listeners.forEach((listener) => listener(detail)),
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
