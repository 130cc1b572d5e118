import type { Subscription } from '@/domain/billing/schemas';
import type { CareerPlan } from '@/domain/career/schemas';
import type { CollectionName, RecordOf } from '@/domain/records/collections';
import type { ConcernItem } from '@/domain/tools/schemas';

/** Increment it when a field is renamed or removed. */
const EXPORT_VERSION = 1;

export type ExportedRecords = { [Name in CollectionName]: RecordOf<Name>[] };

interface ExportMetadata {
  exportedAt: string;
  /** Null in the demo. */
  userId: string | null;
  subscription: Subscription | null;
}

interface ConcernSheet {
  month: string;
  concerns: string[];
  influence: string[];
}

export interface ExportDocument extends ExportMetadata, ExportedRecords {
  format: 'steadway-export';
  version: number;
  careerPlans: (CareerPlan & { networkStrategy: string[] })[];
  concernSheets: ConcernSheet[];
}

function groupConcernItems(items: readonly ConcernItem[]): ConcernSheet[] {
  const sheetByMonth = new Map<string, ConcernSheet>();
  for (const { month, list, text } of items) {
    const sheet = sheetByMonth.get(month) ?? { month, concerns: [], influence: [] };
    sheet[list].push(text);
    sheetByMonth.set(month, sheet);
  }
  return [...sheetByMonth.values()];
}

/** Every record as stored, plus the lists that are stored as one record per item. */
export function buildExportDocument(
  records: ExportedRecords,
  metadata: ExportMetadata,
): ExportDocument {
  return {
    format: 'steadway-export',
    version: EXPORT_VERSION,
    ...metadata,
    ...records,
    careerPlans: records.careerPlans.map((plan) => ({
      ...plan,
      networkStrategy: records.networkItems
        .filter((item) => item.planId === plan.id)
        .sort((first, second) => first.order - second.order)
        .map((item) => item.text),
    })),
    concernSheets: groupConcernItems(records.concernItems),
  };
}
