// The way between a device and a server, real or in memory, with all that can go wrong on it.
import type { Ports } from '../../src/ports';
import { ApiError, type Backend, type LiveListener } from '../../src/ports/backend';
import type { Connection } from '../../src/ports/device';
import { Signal } from '../../src/lib/sync/signal';

export type ServerPorts = Pick<Ports, 'accounts' | 'backendFor'>;

/** Stands in a call's way. It may pass the call on, with the same or other arguments. */
type Interceptor = (passOn: (...args: any[]) => Promise<any>, ...args: any[]) => Promise<unknown>;

const noAnswer = () => new ApiError(0, 'no_answer', 'Network Error');

export class TestNetwork implements Connection {
  /** The name of each call that was tried, oldest first. */
  readonly calls: string[] = [];
  readonly intercept: Record<string, Interceptor> = {};
  private online = true;
  private socketsWork = true;
  private readonly sockets = new Set<() => void>();
  private readonly changes = new Signal<boolean>();
  private readonly returns = new Signal<void>();

  onChange = (listener: (connected: boolean) => void) => this.changes.listen(listener);
  onForeground = (listener: () => void) => this.returns.listen(listener);

  setOnline(online: boolean) {
    this.online = online;
    if (!online) this.sockets.forEach((cut) => cut());
    this.changes.emit(online);
  }

  /** Fails every request and socket, without the connectivity event that `setOnline` emits. */
  refuseConnections() {
    this.online = false;
    this.sockets.forEach((cut) => cut());
  }

  blockSockets() {
    this.socketsWork = false;
    this.sockets.forEach((cut) => cut());
  }

  returnToForeground() {
    this.returns.emit();
  }

  /** The server gets the next such call, and the device never hears back. */
  loseNextReply(name: string) {
    this.intercept[name] = async (passOn, ...args) => {
      delete this.intercept[name];
      await passOn(...args);
      throw noAnswer();
    };
  }

  count(name: string) {
    return this.calls.filter((call) => call === name).length;
  }

  leadingTo(server: ServerPorts): ServerPorts {
    return {
      accounts: this.carry(server.accounts),
      backendFor: (credentials) => {
        const backend = server.backendFor(credentials);
        return {
          ...this.carry(backend),
          clockOffset: backend.clockOffset,
          listen: (listener) => this.listen(backend, listener),
        };
      },
    };
  }

  private carry<P extends object>(port: P): P {
    const carried = Object.entries(port).map(([name, call]) => [
      name,
      async (...args: unknown[]) => {
        this.calls.push(name);
        if (!this.online) throw noAnswer();
        return this.intercept[name] ? this.intercept[name](call, ...args) : call(...args);
      },
    ]);
    return Object.fromEntries(carried);
  }

  private listen(backend: Backend, listener: LiveListener) {
    let close = () => {};
    const cut = (code = 1006) => {
      if (!this.sockets.delete(cut)) return;
      close();
      listener.onClose(code);
    };
    this.sockets.add(cut);
    if (this.online && this.socketsWork) {
      close = backend.listen({
        onMessage: (message) => this.sockets.has(cut) && listener.onMessage(message),
        onClose: cut,
      });
    } else void Promise.resolve().then(() => cut());
    return () => cut(1000);
  }
}
