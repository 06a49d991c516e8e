/** The waiting of one long poll. A wake that comes early is not lost. */
export class Poll {
  private readonly timer: NodeJS.Timeout;
  private hasNews = false;
  private isOver = false;
  private resume?: () => void;

  constructor(waitMs: number) {
    this.isOver = waitMs === 0;
    this.timer = setTimeout(() => this.end(), waitMs);
  }

  wake(): void {
    this.hasNews = true;
    this.resume?.();
  }

  end(): void {
    this.isOver = true;
    clearTimeout(this.timer);
    this.resume?.();
  }

  /** Waits for the next wake. False when the poll ends instead. */
  async isWoken(): Promise<boolean> {
    if (!this.hasNews && !this.isOver) {
      await new Promise<void>(resolve => (this.resume = resolve));
    }
    this.hasNews = false;
    return !this.isOver;
  }
}
