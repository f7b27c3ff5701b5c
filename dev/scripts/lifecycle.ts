import { spawn, type SpawnOptions } from 'node:child_process';
import path from 'node:path';

import { getErrorMessage } from './errors';

const stopSignals: NodeJS.Signals[] = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Owns a script's long-running work: when one part ends, `signal` aborts and stops the others. */
export class Lifecycle {
  private readonly controller = new AbortController();
  readonly signal: AbortSignal = this.controller.signal;

  stop(): void {
    this.controller.abort();
  }

  /** Stops with exit code 1. An error after a stop is a result of that stop, and is not reported. */
  fail(error: unknown): void {
    if (!this.signal.aborted) {
      console.error(getErrorMessage(error));
      process.exitCode = 1;
      this.stop();
    }
  }

  startProcess(command: string, commandArguments: string[], options: SpawnOptions): void {
    const child = spawn(command, commandArguments, { ...options, signal: this.signal });
    child.on('error', (error) => this.fail(error));
    child.on('exit', (exitCode, exitSignal) => {
      if (exitCode === 0 || exitSignal === 'SIGINT') {
        this.stop();
      } else {
        this.fail(new Error(`${path.basename(command)} exited with ${exitCode ?? exitSignal}.`));
      }
    });
  }
}

export function runUntilStopped(start: (lifecycle: Lifecycle) => Promise<void>): void {
  const lifecycle = new Lifecycle();
  for (const signalName of stopSignals) {
    process.on(signalName, () => lifecycle.stop());
  }
  start(lifecycle).catch((error: unknown) => lifecycle.fail(error));
}
