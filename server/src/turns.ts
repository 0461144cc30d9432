/** Gives a function that runs the work handed to it one piece at a time, in order. */
export function takingTurns() {
  let lastTurn: Promise<unknown> = Promise.resolve();

  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    const result = lastTurn.then(work);
    // Resolves to nothing, so that a result isn't kept until the next turn.
    lastTurn = Promise.allSettled([result]).then(() => undefined);

    return result;
  };
}
