// Who is waiting for a job, and need not wait for the company's history.
interface Wish {
  jobId?: string;
  /** Called for each reply, once it is written, to a request that left after the wish was made. */
  onReply?: () => void;
}

export class WantedJobs {
  private readonly wishes = new Set<Wish>();

  /** The function returned ends the wish. */
  add(wish: Wish) {
    this.wishes.add(wish);
    return () => void this.wishes.delete(wish);
  }

  /** The latest wish first. */
  forRequest() {
    const wishes = [...this.wishes].reverse();
    return {
      firstJobIds: wishes.flatMap(({ jobId }) => jobId ?? []),
      onWritten: () => wishes.forEach(({ onReply }) => onReply?.()),
    };
  }
}
