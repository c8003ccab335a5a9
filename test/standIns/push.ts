// A system's notification centre that records its calls, delivers by a test's clock, and is tapped
// on demand. Like the real one, it outlives a restart of the app.
import type { Clock } from '../../src/ports/device';
import type {
  LocalNotification,
  PushGateway,
  PushPermission,
  PushPlatform,
} from '../../src/ports/push';

export class RecordingPush implements PushGateway {
  platform: PushPlatform = 'ios';
  allowed: PushPermission = 'granted';
  /** What the person says to the prompt. */
  answer: PushPermission = 'granted';
  /** Each call that changes something, oldest first. */
  readonly calls: [name: string, ...args: string[]][] = [];
  private readonly waiting = new Map<string, LocalNotification>();
  private readonly onScreen = new Map<string, LocalNotification>();
  private readonly history: LocalNotification[] = [];
  private readonly handlers = new Set<(tapped: LocalNotification) => void>();
  private readonly unheardTaps: LocalNotification[] = [];

  constructor(private readonly clock: Clock) {}

  get capacity() {
    return this.platform === 'web' ? 0 : 60;
  }

  permission = async () => this.allowed;

  async register(userId: string, platform: PushPlatform) {
    this.calls.push(['register', userId, platform]);
    if (this.allowed === 'askable') this.allowed = this.answer;
    return this.allowed;
  }

  async scheduleLocal(reminder: LocalNotification) {
    this.record('scheduleLocal', reminder.id);
    this.waiting.set(reminder.id, reminder);
  }

  async cancel(id: string) {
    this.record('cancel', id);
    this.waiting.delete(id);
  }

  async dismiss(id: string) {
    this.record('dismiss', id);
    this.onScreen.delete(id);
  }

  pending = async () => this.scheduled();
  delivered = async () => this.showing();

  onOpen(handler: (tapped: LocalNotification) => void) {
    this.handlers.add(handler);
    for (const tapped of this.unheardTaps.splice(0)) handler(tapped);
    return () => void this.handlers.delete(handler);
  }

  /** Soonest first. */
  scheduled() {
    this.deliverDue();
    return [...this.waiting.values()].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  }

  showing() {
    this.deliverDue();
    return [...this.onScreen.values()];
  }

  /** All that was ever shown, oldest first. */
  received() {
    this.deliverDue();
    return [...this.history];
  }

  tap(tapped: LocalNotification) {
    this.onScreen.delete(tapped.id);
    if (this.handlers.size === 0) this.unheardTaps.push(tapped);
    for (const handler of this.handlers) handler(tapped);
  }

  private record(name: string, id: string) {
    this.deliverDue();
    this.calls.push([name, id]);
  }

  private deliverDue() {
    for (const [id, notification] of this.waiting) {
      if (Date.parse(notification.at) > this.clock.now()) continue;
      this.waiting.delete(id);
      this.onScreen.set(id, notification);
      this.history.push(notification);
    }
  }
}
