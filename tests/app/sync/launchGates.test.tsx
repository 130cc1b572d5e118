import { act, fireEvent, screen } from '@testing-library/react-native';

import { getAccountPrefix } from '@/store/persistence/accountStorage';
import { FORMAT_VERSION } from '@/store/persistence/storageFormat';
import { buildTask } from '@/tests/support/builders/planner';
import { createTestServices } from '@/tests/support/createTestServices';
import { launchApp } from '@/tests/support/renderApp';
import { createTestConnection } from '@/tests/support/sync/createTestConnection';
import { TEST_UID } from '@/tests/support/testDefaults';
import { flushPromises } from '@/tests/support/waitUntil';

const task = buildTask();

function createServices() {
  return createTestServices({ records: { tasks: [task] } });
}

async function pressRetry() {
  fireEvent.press(screen.getByText('Retry'));
  await act(flushPromises);
}

describe('Scenario 13: the network is lost before the first pull', () => {
  async function launchWithoutServer() {
    const services = createServices();
    const commitBatch = jest.spyOn(services.remoteRecords, 'commitBatch');
    services.remoteRecords.faults.isUnreachable = true;
    await launchApp(services);
    return { services, commitBatch };
  }

  it('shows Retry instead of onboarding', async () => {
    await launchWithoutServer();

    expect(await screen.findByText('Your account could not be opened')).toBeOnTheScreen();
    expect(screen.queryByText('Continue')).toBeNull();
  });

  it('opens the existing account after Retry, and uploads no default profile', async () => {
    const { services, commitBatch } = await launchWithoutServer();
    services.remoteRecords.faults.isUnreachable = false;

    await pressRetry();

    expect(await screen.findByText(task.title)).toBeOnTheScreen();
    expect(commitBatch).not.toHaveBeenCalled();
  });
});

describe('the first pull', () => {
  it('shows its progress', async () => {
    const services = createServices();
    const connection = createTestConnection(services.remoteRecords);
    connection.delayNextResponse('listDocuments');

    await launchApp({ ...services, remoteRecords: connection.remoteRecords });

    expect(await screen.findByText('1 item downloaded')).toBeOnTheScreen();
  });
});

describe('the recovery screen', () => {
  it('opens the app after Retry once storage can be read', async () => {
    const services = createServices();
    jest.spyOn(services.storage, 'getItems').mockRejectedValueOnce(new Error('Read failed'));
    await launchApp(services);
    await screen.findByText('Your data could not be opened');

    await pressRetry();

    expect(await screen.findByText(task.title)).toBeOnTheScreen();
  });

  it('replaces state from a newer version after a confirmation', async () => {
    const services = createServices();
    await services.storage.setItem(
      `${getAccountPrefix(TEST_UID)}formatVersion`,
      String(FORMAT_VERSION + 1),
    );
    await launchApp(services);
    await screen.findByText('Update Steadway');

    fireEvent.press(screen.getByText('Download my data again'));
    fireEvent.press(await screen.findByText('Replace data on this phone'));

    expect(await screen.findByText(task.title)).toBeOnTheScreen();
  });
});
