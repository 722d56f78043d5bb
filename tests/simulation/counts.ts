/** How often each named event happened. */
export class Counts {
  private readonly countsByName = new Map<string, number>();

  increment(name: string): void {
    this.countsByName.set(name, this.getCount(name) + 1);
  }

  getCount(name: string): number {
    return this.countsByName.get(name) ?? 0;
  }

  formatLines(): string {
    const lines = Array.from(this.countsByName, ([name, count]) => `${name}: ${count}\n`);
    return lines.sort().join('');
  }
}
