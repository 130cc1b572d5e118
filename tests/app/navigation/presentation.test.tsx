import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CheckInScreen } from '@/app/burnout/CheckInScreen';
import { SupportScreen } from '@/app/burnout/SupportScreen';
import { navigateTo, renderApp } from '@/tests/support/renderApp';
import { spacing } from '@/theme/spacing';

describe('the top padding', () => {
  const TOP_INSET = 59;
  const modalPadding = Platform.OS === 'ios' ? spacing.sm : TOP_INSET;

  function getTopPadding(screenComponent: ComponentType) {
    const [page] = within(screen.UNSAFE_getByType(screenComponent)).UNSAFE_getAllByType(View);
    return StyleSheet.flatten(page?.props.style).paddingTop;
  }

  beforeEach(async () => {
    jest
      .mocked(useSafeAreaInsets)
      .mockReturnValue({ top: TOP_INSET, right: 0, bottom: 34, left: 0 });
    await renderApp();
  });

  it('clears the status bar on a pushed screen', async () => {
    await navigateTo('Support');

    expect(getTopPadding(SupportScreen)).toBe(TOP_INSET);
  });

  it('omits the status bar in a modal on iOS only', async () => {
    await navigateTo('CheckIn');

    expect(getTopPadding(CheckInScreen)).toBe(modalPadding);
  });

  it("is a modal's on a screen pushed from a modal", async () => {
    await navigateTo('CheckIn');
    await navigateTo('Support');

    expect(getTopPadding(SupportScreen)).toBe(modalPadding);
  });

  it('does not change on the screen below a modal', async () => {
    await navigateTo('Support');
    await navigateTo('CheckIn');

    expect(getTopPadding(SupportScreen)).toBe(TOP_INSET);
  });
});

describe('a sheet that is open when a notification opens another screen', () => {
  beforeEach(async () => {
    const { services } = await renderApp();
    fireEvent.press(screen.getByLabelText('Quick add'));
    await screen.findByLabelText('Win');
    await act(async () => services.notifications.tapNotification('eveningCheckIn'));
  });

  it('is unmounted', () => {
    expect(screen.queryByLabelText('Win', { includeHiddenElements: true })).toBeNull();
  });

  it('returns with its own screen', async () => {
    fireEvent.press(screen.getByLabelText('Close'));

    expect(await screen.findByLabelText('Win')).toBeOnTheScreen();
  });
});
