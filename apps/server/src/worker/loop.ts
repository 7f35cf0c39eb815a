export interface Loop {
  /** Ends the present rest early. */
  wake(): void;
  stop(): Promise<void>;
}

/** Runs `step` again and again, never twice at once, resting for as long as it says each time. */
export function startLoop(step: () => Promise<number>): Loop {
  let stopped = false;
  let rest = Promise.withResolvers<void>();

  const ended = (async () => {
    while (!stopped) {
      rest = Promise.withResolvers();
      const timer = setTimeout(rest.resolve, await step());
      await rest.promise;
      clearTimeout(timer);
    }
  })();

  return {
    wake: () => rest.resolve(),
    stop() {
      stopped = true;
      rest.resolve();
      return ended;
    },
  };
}
