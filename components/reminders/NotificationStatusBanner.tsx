import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useServices } from '@/context/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n/translate';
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
    title: translate('reminders.permission.title'),
    message: translate('reminders.permission.message'),
  };
  switch (permission) {
    case 'requestable':
      return (
        <Banner
          {...permissionText}
          actionLabel={translate('reminders.permission.allow')}
          onAction={() => dispatch(requestNotificationPermission())}
        />
      );
    case 'denied':
      return (
        <Banner
          {...permissionText}
          actionLabel={translate('reminders.permission.openSettings')}
          onAction={() => links.openSystemSettings()}
        />
      );
    case 'unavailable':
      return <Banner {...permissionText} />;
    case 'granted':
      return hasSchedulingFailed ? (
        <Banner
          tone="danger"
          message={translate('reminders.permission.schedulingFailed')}
          actionLabel={translate('common.retry')}
          onAction={() => dispatch(reconcileReminders())}
        />
      ) : null;
  }
}
