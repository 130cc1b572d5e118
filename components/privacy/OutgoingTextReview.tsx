import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { HStack } from '@/components/HStack';
import { findNameCandidates } from '@/domain/privacy/nameCandidates';
import { pseudonymizeText } from '@/domain/privacy/pseudonymizer';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n/getText';
import { selectProtectedNames } from '@/store/privacy/privacySelectors';

import { OutgoingText } from './OutgoingText';

interface OutgoingTextReviewProps {
  text: string;
  onAddName: (name: string) => void;
}

/** `text` as the AI receives it, and the words in it that may be unlisted names. */
export function OutgoingTextReview({ text, onAddName }: OutgoingTextReviewProps): ReactElement {
  const protectedNames = useAppSelector(selectProtectedNames);
  const candidates = findNameCandidates(text, protectedNames);

  return (
    <>
      {candidates.length > 0 && (
        <Field label={getText('privacy.preview.candidates')}>
          <HStack wrap>
            {candidates.map((name) => (
              <Chip
                key={name}
                icon="add"
                label={name}
                accessibilityLabel={getText('privacy.preview.addCandidate', { name })}
                onPress={() => onAddName(name)}
              />
            ))}
          </HStack>
        </Field>
      )}
      <Field label={getText('privacy.preview.outgoingText')}>
        <OutgoingText text={pseudonymizeText(text, protectedNames)} />
      </Field>
    </>
  );
}
