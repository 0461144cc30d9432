/** Keeps what `build` gave for an object, for as long as that object lives. */
export function builtOnce<From extends object, Built>(
  build: (from: From) => Built,
): (from: From) => Built {
  const kept = new WeakMap<From, Built>();

  return (from) => {
    const built = kept.get(from) ?? build(from);
    kept.set(from, built);
    return built;
  };
}
