import {
  riskNoticeCreateSchema,
  riskNoticeEditSchema,
  type DocumentReceipt,
  type OwnFields,
  type RiskNotice,
  type RiskNoticeEdit,
  type SignableKind,
  type SignableRecord,
} from '@treile/domain';
import type { RecordView, WriteKind } from './kind';
import { newSignable, workerSigners } from './signables';

type Own<Of extends SignableRecord> = OwnFields<Of> & { id: string };

function forWorker(
  view: RecordView,
  kind: SignableKind,
  { id, workerId }: { id: string; workerId: string },
): SignableRecord {
  return newSignable(kind, id, view.get('workers', workerId)?.companyId ?? '', workerSigners(view, id, [workerId]));
}

const inform: WriteKind<Own<RiskNotice>> = {
  collection: 'risk-notices',
  method: 'post',
  path: () => '/risk-notices',
  schema: riskNoticeCreateSchema as WriteKind<Own<RiskNotice>>['schema'],
  describe: () => 'Información de riesgos',
  creates: true,
  apply: (view, { body }) =>
    view.get('risk-notices', body.id) ?? view.put('risk-notices', { ...body, ...forWorker(view, 'risk_notice', body) }),
};

const reword: WriteKind<RiskNoticeEdit> = {
  collection: 'risk-notices',
  method: 'patch',
  path: ({ recordId }) => `/risk-notices/${recordId}`,
  schema: riskNoticeEditSchema,
  describe: () => 'Cambios en la información de riesgos',
  apply: (view, { recordId, body, refusal }) => refusal || view.change('risk-notices', recordId, () => body),
};

const handOut: WriteKind<Own<DocumentReceipt>> = {
  collection: 'document-receipts',
  method: 'post',
  path: () => '/document-receipts',
  describe: () => 'Recepción de documento',
  creates: true,
  apply: (view, { body }) =>
    view.get('document-receipts', body.id) ??
    view.put('document-receipts', { ...body, ...forWorker(view, 'document_receipt', body) }),
};

export const noticeWrites = {
  'risk_notice.create': inform,
  'risk_notice.edit': reword,
  'document_receipt.create': handOut,
};
