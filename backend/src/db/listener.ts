// A connection that listens on one channel, and comes back by itself when it is cut.
import pg from 'pg';

const RETRY_MS = 500;
const CHECK_MS = 15_000;

export interface Subscriber {
  onPayload(payload: string): void;
  /** Whatever was sent while the connection was down is lost. */
  onResumed(): Promise<void>;
  onLost(error: unknown): void;
}

export class Listener {
  private client: pg.Client | null = null;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly connectionString: string,
    private readonly channel: string,
    private readonly subscriber: Subscriber,
  ) {}

  start(): Promise<void> {
    return this.listen(this.newClient());
  }

  async stop(): Promise<void> {
    const { client } = this;
    this.client = null;
    clearTimeout(this.timer);
    await client?.end();
  }

  private newClient(): pg.Client {
    const client = new pg.Client({
      connectionString: this.connectionString,
      connectionTimeoutMillis: CHECK_MS,
      query_timeout: CHECK_MS,
    });
    client.on('error', (error) => this.replace(client, error));
    client.on('notification', ({ payload = '' }) => this.subscriber.onPayload(payload));
    return (this.client = client);
  }

  private async listen(client: pg.Client): Promise<void> {
    const subscribe = (): Promise<unknown> => client.query(`listen ${this.channel}`);
    await client.connect();
    await subscribe();
    if (this.client !== client) return;
    // A connection that died silently shows it only when it is used.
    this.timer = setInterval(
      () => subscribe().catch((error) => this.replace(client, error)),
      CHECK_MS,
    );
  }

  private replace(lost: pg.Client, cause: unknown): void {
    if (this.client !== lost) return;
    this.subscriber.onLost(cause);
    void this.stop();
    this.timer = setTimeout(() => {
      const client = this.newClient();
      this.listen(client)
        .then(() => this.subscriber.onResumed())
        .catch((error) => this.replace(client, error));
    }, RETRY_MS);
  }
}
