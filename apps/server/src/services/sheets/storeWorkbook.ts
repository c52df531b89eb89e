import { safeName } from '../archives';
import type { Call } from '../context';
import { storeBytes } from '../files/store';
import type { SheetSpec } from './sheet';

export interface Export {
  fileKey: string;
  name: string;
  mime: string;
}

/** The file is open only to the caller, until a record holds it. */
export async function storeWorkbook(call: Call, title: string, sheets: SheetSpec[]): Promise<Export> {
  const name = `${safeName(title)}.xlsx`;
  const { id, mime } = await storeBytes(call, await call.services.spreadsheets.write(sheets), {
    name,
    uploaderId: call.user.id,
  });
  return { fileKey: id, name, mime };
}
