import { type ReactElement, useDeferredValue, useState } from 'react';

import { AppText } from '@/components/AppText';
import { HStack } from '@/components/HStack';
import { Icon } from '@/components/Icon';
import { TextLink } from '@/components/TextLink';
import type { ProtectedName } from '@/domain/privacy/protectedName';
import { findListedNames } from '@/domain/privacy/pseudonymizer';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectProtectedNames } from '@/store/privacy/privacySelectors';

import { AddNameSheet } from './AddNameSheet';
import { HighlightedCodeNames } from './HighlightedCodeNames';

/** Keeps the preview short above a keyboard. The sheet shows the whole outgoing text. */
const MAX_VISIBLE_NAME_COUNT = 4;

function describeReplacements(listedNames: readonly ProtectedName[]): string {
  if (listedNames.length === 0) return getText('privacy.preview.none');

  const replacements = listedNames
    .slice(0, MAX_VISIBLE_NAME_COUNT)
    .map(({ name, codeName }) => getText('privacy.preview.replacement', { name, codeName }));
  const remainingCount = listedNames.length - replacements.length;
  if (remainingCount > 0)
    replacements.push(getText('privacy.preview.more', { count: remainingCount }));
  return replacements.join(', ');
}

/** Shows which names in `text` will be replaced before it is sent, and lets the user add another. */
export function ReplacementPreview({ text }: { text: string }): ReactElement | null {
  const protectedNames = useAppSelector(selectProtectedNames);
  // A transcript can have 50,000 characters. Scanning it must not delay a keystroke.
  const deferredText = useDeferredValue(text);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const listedNames = findListedNames(deferredText, protectedNames);
  const hasReplacements = listedNames.length > 0;

  if (text.trim() === '') return null;

  return (
    <HStack>
      <Icon
        name={hasReplacements ? 'shield-checkmark' : 'shield-outline'}
        size={16}
        color={hasReplacements ? 'accent' : 'textSecondary'}
      />
      <AppText variant="caption" flex>
        <HighlightedCodeNames text={describeReplacements(listedNames)} />
      </AppText>
      <TextLink label={getText('privacy.preview.open')} onPress={() => setIsSheetOpen(true)} />
      <AddNameSheet
        text={deferredText}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </HStack>
  );
}
