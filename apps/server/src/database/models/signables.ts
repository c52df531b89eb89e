import type {
  Channel,
  DeliveredItem,
  Instant,
  RequestState,
  SignableKind,
  SignedContent,
  SigningState,
  TestResult,
  TrainingKind,
} from '@treile/domain';
import { column, defineTable, owned, type Row } from '../table';

/** The columns of every record that people sign on a device or through links. */
export const signable = {
  ...owned,
  companyId: column.id,
  state: column.choice<SigningState>(),
  version: column.integer.default(1),
  previousId: column.id.nullable(),
  signedAt: column.instant.nullable(),
  supersededAt: column.instant.nullable(),
  archivedAt: column.instant.nullable(),
};
export type SignableRow = Row<typeof signable>;

/** How a signature was given. The name and RUT are as the signer gave them, and `createdAt` is the server's time. */
export interface SignatureEvidence {
  signerName: string;
  signerRut: string;
  signatureKey: string;
  ip: string;
  device: string;
  createdAt: Instant;
}

export const SignatureRequests = defineTable('signature_requests', {
  ...owned,
  companyId: column.id,
  targetType: column.choice<SignableKind>(),
  targetId: column.id,
  label: column.text,
  workerId: column.id.nullable(),
  signerName: column.text,
  signerRut: column.text.nullable(),
  signerEmail: column.text.nullable(),
  signerPhone: column.text.nullable(),
  capacity: column.text,
  state: column.choice<Exclude<RequestState, 'expired'>>().default('pending'),
  channel: column.choice<Channel>().nullable(),
  sentAt: column.instant.nullable(),
  expiresAt: column.instant.nullable(),
  signedAt: column.instant.nullable(),
  declineReason: column.text.nullable(),
  /** What this person signed. */
  content: column.json<SignedContent>().nullable(),
  evidence: column.json<SignatureEvidence>().nullable(),
});
export type RequestRow = InstanceType<typeof SignatureRequests>;

export const TrainingSessions = defineTable('training_sessions', {
  ...signable,
  siteId: column.id.nullable(),
  topic: column.text,
  instructor: column.text,
  date: column.day,
  hours: column.decimal,
  kind: column.choice<TrainingKind>().default('talk'),
  attendeeIds: column.ids,
  absentIds: column.ids.default(() => []),
  results: column.json<TestResult[]>(),
});
export type TrainingRow = InstanceType<typeof TrainingSessions>;

export const PpeItems = defineTable('ppe_items', {
  ...owned,
  name: column.text,
  certification: column.text.default(''),
  replaceMonths: column.integer.nullable(),
  sized: column.boolean.default(false),
  archivedAt: column.instant.nullable(),
});

export const PpeDeliveries = defineTable('ppe_deliveries', {
  ...signable,
  workerId: column.id,
  items: column.json<DeliveredItem[]>(),
  deliveredAt: column.instant,
});
