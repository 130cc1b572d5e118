import type { DemoAccount } from '@/content/demo/buildDemoAccount';
import { listOccurrences } from '@/content/demo/weeklyEvents';
import type { Services } from '@/services/services';

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('Back-end calls are unavailable in the demo'));
}

/** Replaces every service through which the demo's store could reach the back end or personal data. */
export function createDemoServices(services: Services, account: DemoAccount): Services {
  const getSubscription = async (): Promise<DemoAccount['subscription']> => account.subscription;

  return {
    ...services,
    account: { deleteAccount: rejectCall },
    ai: { sendRequest: async () => ({ status: 'failure', reason: 'unreachable' }) },
    billing: {
      getOffers: async () => [],
      getStatus: getSubscription,
      restore: getSubscription,
      purchase: rejectCall,
    },
    calendar: {
      getPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      listCalendars: async () => [account.calendar],
      listEvents: async (query) =>
        query.calendarIds.includes(account.calendar.id)
          ? listOccurrences(account.weeklyEvents, query)
          : [],
    },
    network: { subscribe: () => () => undefined },
    notifications: {
      getPermission: async () => 'unavailable',
      requestPermission: async () => 'unavailable',
      replaceSchedule: async () => undefined,
      cancelAll: async () => undefined,
      subscribeToTaps: () => () => undefined,
    },
  };
}
