/** Runs every pending promise callback. It needs real timers. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
