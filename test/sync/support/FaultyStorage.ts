import { MemoryStorage } from '@dev/fakes/MemoryStorage';

/** A storage that can be full, or stop for good between any two writes. */
export class FaultyStorage extends MemoryStorage {
  /** The number of `setItem` calls that succeed before the disk is full. */
  freeWriteCount = Infinity;
  /** The number of writes and removals that succeed before the crash. */
  writeCountBeforeCrash = Infinity;
  hasCrashed = false;
  readonly readKeys: string[] = [];

  /** Refuses every further write, and returns the storage of the next launch. */
  simulateCrash(): FaultyStorage {
    this.hasCrashed = true;
    const nextStorage = new FaultyStorage(this.items);
    nextStorage.freeWriteCount = this.freeWriteCount;
    return nextStorage;
  }

  findKeys(part: string): string[] {
    return [...this.items.keys()].filter((key) => key.includes(part));
  }

  getItem(key: string) {
    this.readKeys.push(key);
    return super.getItem(key);
  }

  multiGet(keys: readonly string[]) {
    this.readKeys.push(...keys);
    return super.multiGet(keys);
  }

  async setItem(key: string, value: string) {
    this.countWrite();
    if (this.freeWriteCount <= 0) throw new Error('database or disk is full');
    this.freeWriteCount -= 1;
    await super.setItem(key, value);
  }

  async removeItem(key: string) {
    this.countWrite();
    await super.removeItem(key);
  }

  private countWrite() {
    if (this.writeCountBeforeCrash <= 0) this.hasCrashed = true;
    if (this.hasCrashed) throw new Error('The app has crashed.');
    this.writeCountBeforeCrash -= 1;
  }
}
