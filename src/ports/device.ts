// What the app needs to know of its surroundings.

/** Ends a subscription or a timer. */
export type Stop = () => void;

export interface Clock {
  /** The device's own time in ms, which may be wrong. */
  now(): number;
  after(ms: number, callback: () => void): Stop;
}

export interface Connection {
  onChange(listener: (connected: boolean) => void): Stop;
  onForeground(listener: () => void): Stop;
}

/** Other copies of the app that share its storage: browser tabs. A phone has none. */
export interface Tabs {
  /** Runs the work while no other tab runs work of that name. */
  exclusive<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Heard by every tab but this one. */
  announce(topic: string): void;
  onAnnouncement(listener: (topic: string) => void): Stop;
}
