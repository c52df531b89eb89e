import type { EntityType, Instant, Permission, Role, SignedContent, TimelineData, User } from '@treile/domain';
import type { Content } from 'pdfmake/interfaces';
import type { Logger } from 'pino';
import type { Sequelize, Transaction } from 'sequelize';
import type { Mailer } from './mail/mailer';
import type { PdfRenderer, ReportImages } from './pdf/request';
import type { Spreadsheets } from './sheets/spreadsheets';
import type { Sms } from './sms';

/** Whether the caller may read a record, and with it the record's timeline and files. */
export type Reader = Permission | ((call: Call, id: string) => Promise<boolean>);

/** One collection of what a device downloads to work in a company with no signal. */
export interface PackPart {
  permission: Permission;
  load: (call: Call, companyId: string) => Promise<{ id: string }[]>;
}

/** What a module supplies for its records to be signed and sealed. */
export interface Signable<Facts = unknown> {
  kind: EntityType;
  /** Names the kind of document, on the PDF and on the public verification page. */
  title: string;
  folioPrefix: string;
  /** The photos that the content refers to, in the order in which they are printed. */
  photoKeys(content: SignedContent<Facts>): string[];
  /** The key of a file that the signer acknowledges, and may therefore read. */
  findEnclosureKey?(scope: Scope, content: SignedContent<Facts>): Promise<string | undefined>;
  /** The PDF between the frame's heading and the signatures. */
  body(content: SignedContent<Facts>, images: ReportImages): Content[];
}

/** What the modules tell the shared mechanisms about their records. */
export interface Catalog {
  readers: Partial<Record<EntityType, Reader>>;
  signables: Partial<Record<EntityType, Signable>>;
  fieldPack: Record<string, PackPart>;
}

export interface StorageLocations {
  databaseUrl: string;
  filesDir: string;
  backupDir: string;
}

/** The only users who are notified of a change. */
export interface Audience {
  roles: Role[];
  userId: string;
}

export interface Services extends StorageLocations {
  db: Sequelize;
  publicUrl: string;
  jwtSecret: string;
  mailer: Mailer;
  /** Absent when the operator has set no gateway. */
  sms?: Sms;
  pdf: PdfRenderer;
  spreadsheets: Spreadsheets;
  logger: Logger;
  catalog: Catalog;
}

/** Confines lookups to one organization. Inside a write, every query must pass `transaction`. */
export interface Scope {
  services: Services;
  orgId: string;
  transaction?: Transaction;
}

/** One transaction, with the timeline entries that it will append. */
export interface Work extends Scope {
  transaction: Transaction;
  /** Null when Treile itself acts, or a person with no account. */
  actorId: string | null;
  /** When the person did it, never later than now. */
  deviceAt: Instant;
  log: (entityType: EntityType, entityId: string, action: string, data?: TimelineData) => void;
  /** Narrows whose open screens are told to refresh. */
  tellOnly: (audience: Audience) => void;
}

export interface Origin {
  ip: string;
  device: string;
}

export interface Call extends Scope, Origin {
  user: User;
  signInId: string;
}

export type WriteCall = Call & Work;
