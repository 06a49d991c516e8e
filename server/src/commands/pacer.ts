interface PacerOptions<Item> {
  release: (item: Item) => void;
  itemsATurn: number;
  turnMs: number;
}

/** Lets items go at a steady pace, each once. After a lull one goes at once. */
export class Pacer<Item> {
  private readonly waiting = new Set<Item>();
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly options: PacerOptions<Item>) {}

  add(item: Item): void {
    this.waiting.add(item);
    if (this.timer) return;
    this.timer = setInterval(() => this.takeTurn(), this.options.turnMs);
    this.takeTurn();
  }

  /** Forgets what is waiting. */
  stop(): void {
    this.waiting.clear();
    clearInterval(this.timer);
    this.timer = undefined;
  }

  private takeTurn(): void {
    if (this.waiting.size === 0) return this.stop();
    let left = this.options.itemsATurn;
    for (const item of this.waiting) {
      if (left-- === 0) return;
      this.waiting.delete(item);
      this.options.release(item);
    }
  }
}
