import type { ImportPreview, ImportResult, Permission } from '@treile/domain';
import type { Call, WriteCall } from '../../services/context';

/** What a module does with the rows that the shared flow has read. */
export interface Importer<Values = unknown> {
  permission: Permission;
  /** Adds to the preview what confirming would do to existing records. */
  compare?(call: Call, companyId: string, preview: ImportPreview<Values>): Promise<ImportPreview<Values>>;
  commit(
    call: WriteCall,
    companyId: string,
    preview: ImportPreview<Values>,
  ): Promise<Pick<ImportResult, 'added'> & Partial<Pick<ImportResult, 'updated' | 'recordId'>>>;
}
