/** Runs asynchronous tasks one at a time, in the order in which they were added. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);

    // The caller handles the rejection; it must not stop the tasks that follow.
    this.lastTask = result.catch(() => undefined);

    return result;
  }
}
