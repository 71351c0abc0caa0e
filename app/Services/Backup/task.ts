/** The number of rows to process between two calls of `reportProgress`. */
export const ROWS_PER_STEP = 1000;

/** The cancellation signal and the progress callback of a long operation. */
export interface Task {
  signal: AbortSignal;
  /** `fraction` is 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCanceled(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The task was canceled through its signal');
}

/**
 * Yields to the event loop, so that the screen renders and a tap on Cancel arrives: Hermes has no
 * workers. Rejects when the task is canceled.
 */
export async function reportProgress(task: Task, fraction: number): Promise<void> {
  task.onProgress(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
  throwIfCanceled(task.signal);
}

/** A task whose progress fills the range from `start` to `end` of its parent's. */
export function createSubtask({ signal, onProgress }: Task, start: number, end: number): Task {
  return { signal, onProgress: (fraction) => onProgress(start + fraction * (end - start)) };
}
