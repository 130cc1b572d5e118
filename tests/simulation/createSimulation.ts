import type { CollectionName } from '@/domain/records/collections';
import type { RemoteRecordService, RemoteWrite } from '@/services/remote/remoteRecordService';
import { buildCareerPlan, buildMilestone } from '@/tests/support/builders/career';
import { buildTask } from '@/tests/support/builders/planner';
import { buildLawyerProfile } from '@/tests/support/builders/profile';
import {
  createTestDevice,
  createTestServer,
  type TestDevice,
} from '@/tests/support/sync/createTestDevice';

/** A change that the simulated user made. Each value in `fields` is unique within the schedule. */
export interface UserChange {
  device: TestDevice;
  collection: CollectionName;
  id: string;
  /** Null for a deletion. */
  fields: Record<string, unknown> | null;
  /** `interrupted`: the process ended before a flush succeeded, so the change may or may not survive. */
  status: 'in_memory' | 'persisted' | 'interrupted';
}

export type Simulation = ReturnType<typeof createSimulation>;

export function createSimulation(deviceCount: number) {
  const server = createTestServer({
    profiles: [buildLawyerProfile()],
    careerPlans: [buildCareerPlan()],
    milestones: [buildMilestone()],
    tasks: [buildTask({ id: 'shared-1' }), buildTask({ id: 'shared-2' })],
  });
  const userChanges: UserChange[] = [];
  const committedWrites: (RemoteWrite & { device: TestDevice })[] = [];
  let sequenceNumber = 0;

  function getNextSequenceNumber(): number {
    sequenceNumber += 1;
    return sequenceNumber;
  }

  function createDevice(): TestDevice {
    const loggingServer: RemoteRecordService = {
      ...server,
      async commitBatch(uid, revision, writes) {
        const result = await server.commitBatch(uid, revision, writes);
        if (result === 'committed')
          committedWrites.push(...writes.map((write) => ({ ...write, device })));
        return result;
      },
    };
    const device = createTestDevice(loggingServer);
    return device;
  }

  return {
    server,
    devices: Array.from({ length: deviceCount }, createDevice),
    userChanges,
    committedWrites,
    getNextSequenceNumber,
  };
}

export function settleUserChanges(
  { userChanges }: Simulation,
  device: TestDevice,
  status: 'persisted' | 'interrupted',
): void {
  for (const change of userChanges) {
    if (change.device === device && change.status === 'in_memory') change.status = status;
  }
}
