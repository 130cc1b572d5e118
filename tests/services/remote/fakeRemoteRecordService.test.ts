import { createFakeRemoteRecordService } from '@/dev/fakes/fakeRemoteRecordService';
import { TEST_UID } from '@/tests/support/testDefaults';

import { describeRemoteRecordContract } from './remoteRecordContract';

describeRemoteRecordContract(async () => ({
  remote: createFakeRemoteRecordService(),
  uid: TEST_UID,
}));
