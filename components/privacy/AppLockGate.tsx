import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { VStack } from '@/components/VStack';
import { useAppLock } from '@/hooks/privacy/useAppLock';
import { getText } from '@/i18n/getText';

import { WindowCover } from './WindowCover';

/** Keeps `children` mounted while locked, so that navigation state and typed text survive. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const { isLocked, isCovered, unlockApp } = useAppLock();

  return (
    <>
      {/* Hidden as well as covered, because a native cover appears one frame later. */}
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.hidden]}
      >
        {children}
      </View>
      {isCovered && (
        <WindowCover>
          {isLocked ? (
            <EmptyState
              icon="lock-closed"
              title={getText('privacy.lock.lockedTitle')}
              message={getText('privacy.lock.lockedMessage')}
              actionLabel={getText('privacy.lock.unlock')}
              onAction={unlockApp}
            />
          ) : (
            <VStack align="center">
              <IconTile icon="lock-closed" size={64} fill="accentFill" />
            </VStack>
          )}
        </WindowCover>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0 },
});
