/** Runs asynchronous tasks one at a time, in order. A rejected task does not stop later ones. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueue<T>(task: () => Promise<T>): Promise<T> {
    const result = this.tail.then(task);
    this.tail = Promise.allSettled([result]);
    return result;
  }
}
