import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useServices } from '@/context/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import {
  selectHasEnabledReminder,
  selectHasSchedulingFailed,
  selectNotificationPermission,
} from '@/store/reminders/remindersSlice';
import {
  reconcileReminders,
  requestNotificationPermission,
} from '@/store/reminders/remindersThunks';

/** Says why enabled reminders are not delivered as notifications, and offers the fix. */
export function NotificationStatusBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  const permission = useAppSelector(selectNotificationPermission);
  const hasEnabledReminder = useAppSelector(selectHasEnabledReminder);
  const hasSchedulingFailed = useAppSelector(selectHasSchedulingFailed);
  if (!hasEnabledReminder || permission === null) return null;

  const permissionText = {
    title: getText('reminders.permission.title'),
    message: getText('reminders.permission.message'),
  };
  switch (permission) {
    case 'requestable':
      return (
        <Banner
          {...permissionText}
          actionLabel={getText('reminders.permission.allow')}
          onAction={() => dispatch(requestNotificationPermission())}
        />
      );
    case 'denied':
      return (
        <Banner
          {...permissionText}
          actionLabel={getText('reminders.permission.openSettings')}
          onAction={() => links.openSystemSettings()}
        />
      );
    case 'unavailable':
      return <Banner {...permissionText} />;
    case 'granted':
      return hasSchedulingFailed ? (
        <Banner
          tone="danger"
          message={getText('reminders.permission.schedulingFailed')}
          actionLabel={getText('common.retry')}
          onAction={() => dispatch(reconcileReminders())}
        />
      ) : null;
  }
}
