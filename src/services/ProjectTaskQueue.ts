import { Mutex } from 'async-mutex';

interface Queue {
  mutex: Mutex;
  abortController: AbortController;
}

/** Runs each project's tasks one at a time, in the order of their arrival. */
export class ProjectTaskQueue {
  private readonly queues = new Map<string, Queue>();

  runTask<Result>(
    projectId: string,
    task: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const { mutex, abortController } = this.getQueue(projectId);
    return mutex.runExclusive(() => task(abortController.signal));
  }

  /** Aborts the signal of the running task and of the tasks queued so far. */
  abortTasks(projectId: string): void {
    const queue = this.getQueue(projectId);
    queue.abortController.abort();
    queue.abortController = new AbortController();
  }

  private getQueue(projectId: string): Queue {
    const queue = this.queues.get(projectId) ?? {
      mutex: new Mutex(),
      abortController: new AbortController(),
    };
    this.queues.set(projectId, queue);
    return queue;
  }
}
