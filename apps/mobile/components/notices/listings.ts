import {
  signableRules,
  type Day,
  type DocumentReceipt,
  type RiskNotice,
  type SignableKind,
  type SignableRecord,
} from '@treile/domain';
import type { SignableListing } from '@/components/signing/SignableList';
import { signableListRules } from '@/hooks/signables';

function issuedListing<Of extends SignableRecord & { issuedOn: Day }>(kind: SignableKind): SignableListing<Of> {
  const { title: noun, label } = signableRules[kind];
  return {
    noun,
    rules: signableListRules(kind, ({ issuedOn }) => issuedOn),
    describe: (record) => ({ title: label(record), detail: '', day: record.issuedOn }),
  };
}

export const noticeListing = issuedListing<RiskNotice>('risk_notice');
export const receiptListing = issuedListing<DocumentReceipt>('document_receipt');
