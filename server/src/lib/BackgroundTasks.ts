import { setImmediate } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Runs side effects that must neither delay nor fail the request that caused them. */
export class BackgroundTasks {
  private readonly pendingTasks = new Set<Promise<void>>();

  constructor(private readonly logger: Logger) {}

  /** Starts `task` on the next event loop turn and logs its failure. Call it after the commit. */
  enqueue(taskName: string, task: () => unknown): void {
    const pendingTask = this.runTask(taskName, task).finally(() =>
      this.pendingTasks.delete(pendingTask),
    );
    this.pendingTasks.add(pendingTask);
  }

  /** Resolves once no task is pending, including tasks that other tasks enqueue. */
  async drain(): Promise<void> {
    while (this.pendingTasks.size > 0) await Promise.all(this.pendingTasks);
  }

  private async runTask(taskName: string, task: () => unknown): Promise<void> {
    await setImmediate();
    try {
      await task();
    } catch (error) {
      this.logger.error({ err: error, taskName }, 'Background task failed');
    }
  }
}
