import { randomUUID } from 'node:crypto';
import { ServerUnreachableError } from '@sconce/core/api';
import { DocumentStore } from '@sconce/core/storage';
import { createReplica } from '@sconce/core/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RecordWriter } from '../../src/services/records';
import { SyncRound } from '../../src/services/sync';
import { loadRecordsStore } from '../../src/stores/recordsStore';
import { MemoryServer } from '../stand-ins/memoryServer';
import { createMemoryStorage } from '../stand-ins/memoryStorage';

const SESSION = { token: 'token', userId: 'user' };
const HOME_ID = randomUUID();
const DAY_MS = 86_400_000;

/** The phone's real store, writer and sync round, on a clock and a network that the test controls. */
class SimulatedPhone {
  storage = createMemoryStorage();

  constructor(server, getTimeMs) {
    Object.assign(this, { server, getTimeMs });
  }

  async restart() {
    await this.documents?.close();
    this.documents = new DocumentStore(this.storage, (notice) => expect.unreachable(notice.type));
    this.records = await loadRecordsStore(this.documents);
    this.writer = new RecordWriter(this.records, this.getTimeMs);
  }

  getReplica() {
    return this.writer.getReplica(HOME_ID);
  }

  async sync(fault) {
    const api = {
      pullChanges: (...args) => this.server.pullChanges(...args),
      putRecord: async (...args) => {
        if (fault === 'lostRequest') throw new ServerUnreachableError();
        const winner = await this.server.putRecord(...args);
        if (fault === 'lostReply') throw new ServerUnreachableError();
        return winner;
      },
    };
    const round = new SyncRound({
      api,
      session: SESSION,
      records: this.records,
      writer: this.writer,
      isSessionCurrent: () => true,
      onPulled() {},
    });
    await round.run().catch((error) => expect(error).toBeInstanceOf(ServerUnreachableError));
  }
}

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  roomIndex: fc.nat(2),
  action: fc.constantFrom(
    'create',
    'name',
    'name',
    'sortIndex',
    'delete',
    'sync',
    'sync',
    'lostRequest',
    'lostReply',
    'restart',
  ),
});
const clockErrorArbitrary = fc.constantFrom(0, 3000, -3000, DAY_MS, -DAY_MS, 400 * DAY_MS);

async function runScenario(clockErrorsMs, steps) {
  let nowMs = Date.parse('2027-01-01T00:00:00Z');
  const server = new MemoryServer({ findUserId: () => SESSION.userId, getTimeMs: () => nowMs });
  const phones = clockErrorsMs.map((errorMs) => new SimulatedPhone(server, () => nowMs + errorMs));
  async function syncAllPhones() {
    for (const phone of [...phones, ...phones]) {
      nowMs += 1000;
      await phone.sync();
    }
  }
  for (const phone of phones) await phone.restart();
  phones[0].writer.putReplica(createReplica(HOME_ID, SESSION.userId));
  phones[0].writer.writeRecord(HOME_ID, 'homes', HOME_ID, {
    name: 'Flat',
    ownerId: SESSION.userId,
  });
  await syncAllPhones();

  // For each room and field, the values that nobody has knowingly replaced. One of them must win.
  const expectedRooms = new Map();
  for (const [stepIndex, { phoneIndex, roomIndex, action }] of steps.entries()) {
    nowMs += 1000;
    const phone = phones[phoneIndex];
    const room = Object.values(phone.getReplica().records.rooms).filter(
      ({ deletedAt }) => !deletedAt,
    )[roomIndex];
    const uniqueValues = { name: `Room ${stepIndex}`, sortIndex: stepIndex };
    if (action === 'restart') {
      await phone.restart();
    } else if (['sync', 'lostRequest', 'lostReply'].includes(action)) {
      await phone.sync(action);
    } else if (action === 'create' || !room) {
      const roomId = randomUUID();
      phone.writer.writeRecord(HOME_ID, 'rooms', roomId, uniqueValues);
      expectedRooms.set(roomId, {
        name: new Set([uniqueValues.name]),
        sortIndex: new Set([stepIndex]),
        isDeleted: false,
      });
    } else if (action === 'delete') {
      phone.writer.deleteRecord(HOME_ID, 'rooms', room.id);
      expectedRooms.get(room.id).isDeleted = true;
    } else {
      phone.writer.writeRecord(HOME_ID, 'rooms', room.id, { [action]: uniqueValues[action] });
      expectedRooms.get(room.id)[action].add(uniqueValues[action]).delete(room[action]);
    }
  }
  await syncAllPhones();
  return { replicas: phones.map((phone) => phone.getReplica()), expectedRooms };
}

test('three phones with wrong clocks, lost replies and restarts converge, losing and reviving nothing', async () => {
  const clockErrors = fc.array(clockErrorArbitrary, { minLength: 3, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(
      clockErrors,
      fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
      async (clockErrorsMs, steps) => {
        const { replicas, expectedRooms } = await runScenario(clockErrorsMs, steps);
        for (const { records, unsent } of replicas)
          expect({ records, unsent }).toEqual({ records: replicas[0].records, unsent: {} });
        for (const [roomId, expected] of expectedRooms) {
          const room = replicas[0].records.rooms[roomId];
          expect(expected.name).toContain(room.name);
          expect(expected.sortIndex).toContain(room.sortIndex);
          expect(room.deletedAt !== null).toBe(expected.isDeleted);
        }
      },
    ),
    { seed: 2027, numRuns: 400 },
  );
});
