const PAGE_LENGTH = 2048;

/** Grows by pages. An array would leave a copy of itself behind each time it grew. */
export class NumberList {
  length = 0;
  private pages: Float64Array[] = [];

  /** NaN outside the list. */
  get(index: number): number {
    if (index >= this.length) return NaN;
    return this.pageOf(index)?.[index % PAGE_LENGTH] ?? NaN;
  }

  set(index: number, value: number): void {
    const page = this.pageOf(index);
    if (page) page[index % PAGE_LENGTH] = value;
  }

  push(value: number): void {
    if (!this.pageOf(this.length))
      this.pages.push(new Float64Array(PAGE_LENGTH));
    this.set(this.length++, value);
  }

  clear(): void {
    this.pages = [];
    this.length = 0;
  }

  private pageOf(index: number): Float64Array | undefined {
    return this.pages[Math.floor(index / PAGE_LENGTH)];
  }
}
