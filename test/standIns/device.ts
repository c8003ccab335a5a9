// A phone or a browser made of stand-ins. `createApp(device.ports())` or `createClient(…)` runs on
// it, and doing so again is a restart or a second tab: the disk stays.
import { randomUUID } from 'node:crypto';
import type { Session } from '@porchnote/core/api';

import { pairOf } from '../../src/auth/tokens';
import type { Ports } from '../../src/ports';
import type { Clock } from '../../src/ports/device';
import { TestClock } from './clock';
import { TestNetwork, type ServerPorts } from './network';
import { MemoryPhotoFiles, TestPhotoPicker } from './photos';
import { RecordingPush } from './push';
import { MemorySecret, MemoryStorage, memoryTabs } from './storage';

export class TestDevice {
  readonly storage = new MemoryStorage();
  readonly photoFiles = new MemoryPhotoFiles();
  readonly photoPicker = new TestPhotoPicker();
  readonly secret = new MemorySecret();
  readonly network = new TestNetwork();
  readonly push: RecordingPush;
  readonly printed: string[] = [];
  sharedPdf: string | null = null;
  private readonly openTab = memoryTabs();

  constructor(
    private readonly server: { ports(clock: Clock): ServerPorts },
    readonly clock = new TestClock(),
  ) {
    this.push = new RecordingPush(clock);
  }

  /** Leaves the device as if this person had signed in on it earlier. */
  holding(session: Session) {
    this.secret.value = JSON.stringify(pairOf(session));
    return this;
  }

  ports(): Ports {
    return {
      ...this.network.leadingTo(this.server.ports(this.clock)),
      storage: this.storage,
      secret: this.secret,
      photoPicker: this.photoPicker,
      photoFilesOf: (userId) => this.photoFiles.of(userId),
      clock: this.clock,
      connection: this.network,
      tabs: this.openTab(),
      push: this.push,
      printer: {
        print: async (html) => void this.printed.push(html),
        sharePdf: async (html) => void (this.sharedPdf = html),
        deleteSharedPdf: () => void (this.sharedPdf = null),
      },
      newId: () => randomUUID(),
    };
  }
}
