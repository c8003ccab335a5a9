// A part of the device's storage, holding JSON under one prefix.
import type { Stop, Tabs } from '../ports/device';
import type { Storage } from '../ports/storage';

/** Missing and damaged text both read as undefined. */
export function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

export class Shelf {
  private closed = false;

  constructor(
    private readonly ports: { storage: Storage; tabs: Tabs },
    private readonly prefix: string,
    private readonly parent?: Shelf,
  ) {}

  within(name: string): Shelf {
    return new Shelf(this.ports, `${this.prefix}${name}/`, this);
  }

  async keys(): Promise<string[]> {
    const keys = await this.ports.storage.keys(this.prefix);
    return keys.map((key) => key.slice(this.prefix.length));
  }

  async read(keys: readonly string[]): Promise<unknown[]> {
    if (keys.length === 0) return [];
    const texts = await this.ports.storage.read(keys.map((key) => this.prefix + key));
    return texts.map(parseJson);
  }

  /** An undefined value removes its key. */
  async write(entries: readonly (readonly [key: string, value: unknown])[]): Promise<void> {
    if (this.isClosed() || entries.length === 0) return;
    await this.ports.storage.write(
      entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value) ?? null]),
    );
  }

  async clear(): Promise<void> {
    const keys = await this.ports.storage.keys(this.prefix);
    if (keys.length > 0) await this.ports.storage.write(keys.map((key) => [key, null]));
  }

  /** Drops all later writes, so that work still under way cannot put back what is then cleared. */
  close(): void {
    this.closed = true;
  }

  isClosed(): boolean {
    return this.closed || !!this.parent?.isClosed();
  }

  exclusive<T>(work: () => Promise<T>): Promise<T> {
    return this.ports.tabs.exclusive(this.prefix, work);
  }

  tellOtherTabs(key = ''): void {
    this.ports.tabs.announce(this.prefix + key);
  }

  onOtherTab(listener: (key: string) => void): Stop {
    return this.ports.tabs.onAnnouncement((topic) => {
      if (topic.startsWith(this.prefix)) listener(topic.slice(this.prefix.length));
    });
  }
}
