import { renderCaseHtml } from '@/content/promotion/renderCaseHtml';
import { renderCaseText } from '@/content/promotion/renderCaseText';
import { getToday } from '@/services/clock/clockService';
import type { AppThunk } from '@/store/types';

import { type CaseOptions, selectCaseDocument } from './caseSelectors';

export type CaseFormat = 'pdf' | 'text';

export function getCaseText(options: CaseOptions): AppThunk<string> {
  return (_dispatch, getState) => renderCaseText(selectCaseDocument(getState(), options));
}

/** Builds the document on the device. Rejects when the file cannot be written or shared. */
export function shareCase(format: CaseFormat, options: CaseOptions): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clock, sharing }) => {
    const caseDocument = selectCaseDocument(getState(), options);
    const baseName = `promotion-case-${getToday(clock)}`;

    if (format === 'pdf') {
      await sharing.sharePdf({ fileName: `${baseName}.pdf`, html: renderCaseHtml(caseDocument) });
    } else {
      await sharing.shareTextFile({
        fileName: `${baseName}.txt`,
        content: renderCaseText(caseDocument),
        mimeType: 'text/plain',
      });
    }
  };
}
