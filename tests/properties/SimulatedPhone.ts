import { createRandomId } from '@dev/seed/factories';
import { movePositionNorth } from '@dev/settings';
import type { CallableDefinition } from '@domain/callables/definition';
import { previewCheckIn, previewCheckOut } from '@domain/checkIn/localTaps';
import { overlayQueuedTaps, type QueuedTap } from '@domain/checkIn/queuedTaps';
import { closeIfExpired } from '@domain/checkIn/record';
import type { Session } from '@domain/schedule/sessions';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { User } from '@domain/schemas/members';
import type { Site } from '@domain/schemas/program';
import { closeCheckInHandler, createCheckInHandler } from '@functions/checkIn/handlers';
import type { Handler } from '@functions/core/handler';

import type { DeviceServices } from '@/device/deviceServices';
import { CHECK_IN_OPERATIONS, enqueueCheckIn, enqueueCheckOut } from '@/offline/operations/checkIn';
import { SyncQueue } from '@/offline/SyncQueue';
import { createSyncStorage } from '@/offline/syncStorage';
import { NetworkError } from '@/services/errors';

import { callHandler } from '../support/handlers';
import type { InMemoryDatabase } from '../support/InMemoryDatabase';
import { MemoryStorage } from '../support/MemoryStorage';

export type Fault = 'none' | 'lostRequest' | 'lostResponse';

/** The real queue, operations, tap rules and handlers, over storage that survives restarts. */
export class SimulatedPhone {
  isConnected = true;
  fault: Fault = 'none';
  /** The check-in as of each queued tap. */
  readonly taps: CheckIn[] = [];
  readonly requests: { callerId: string; checkInId: string }[] = [];
  queue!: SyncQueue;
  private readonly storage = new MemoryStorage();
  private readonly cachedCheckIns = new Map<string, CheckIn[]>();

  constructor(
    private readonly database: InMemoryDatabase,
    private readonly site: Site,
    public user: User,
  ) {}

  /** A restart, or a switch to another user. */
  async launch(user = this.user) {
    this.queue?.stop();
    this.user = user;
    const device = { clock: { now: Date.now }, network: { isConnected: () => this.isConnected } };
    this.queue = await SyncQueue.load({
      userId: user.id,
      storage: createSyncStorage(this.storage, user.id),
      operations: CHECK_IN_OPERATIONS,
      device: device as DeviceServices,
      createId: createRandomId,
      getSignedInUserId: async () => this.user.id,
    });
    void this.queue.start();
  }

  async callFunction({ name }: CallableDefinition, request: { checkInId: string }) {
    const { database, user: caller, fault } = this;
    this.requests.push({ callerId: caller.id, checkInId: request.checkInId });
    if (fault === 'lostRequest') throw new NetworkError('The request was lost');
    const handler: Handler = name === 'createCheckIn' ? createCheckInHandler : closeCheckInHandler;
    const response = callHandler(handler, { database, caller }, request);
    if (fault === 'none') return response;
    await Promise.allSettled([response]);
    throw new NetworkError('The response was lost');
  }

  async checkIn(session: Session) {
    const tap = this.buildTap();
    const subject = { id: createRandomId(), student: this.user, session, site: this.site };
    const { checkIn, closed } = previewCheckIn(this.getRecords(), subject, tap);
    this.taps.push(...(closed ? [closed] : []), checkIn);
    if (closed) await enqueueCheckOut(this.queue, closed, tap);
    await enqueueCheckIn(this.queue, checkIn, tap);
  }

  async checkOut() {
    const tap = this.buildTap();
    const records = this.getRecords();
    const open = records.checkIns.find(
      (checkIn) => closeIfExpired(checkIn, tap.occurredAt).status === 'open',
    );
    if (!open) return;
    const closed = previewCheckOut(records, open, tap);
    this.taps.push(closed);
    await enqueueCheckOut(this.queue, closed, tap);
  }

  private buildTap() {
    const now = Date.now();
    const position = movePositionNorth(this.site, 30);
    return { position, occurredAt: now, sentAt: now, receivedAt: now };
  }

  /** What the screens would show: the last snapshot received, with the queued taps applied. */
  private getRecords() {
    const { id } = this.user;
    if (this.isConnected) {
      const where = [['studentId', '==', id]] as const;
      this.cachedCheckIns.set(id, this.database.find({ collection: 'checkins', where }));
    }
    const listTaps = (kind: string) =>
      this.queue.getEntries().filter((entry) => entry.kind === kind) as QueuedTap[];
    const stored = this.cachedCheckIns.get(id) ?? [];
    const checkIns = overlayQueuedTaps(stored, listTaps('checkIn'), listTaps('checkOut'));
    return { checkIns, sites: [this.site] };
  }
}
