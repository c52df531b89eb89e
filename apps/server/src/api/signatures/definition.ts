import type { Attributes, WhereOptions } from 'sequelize';
import type { AnyObject, AnyObjectSchema, InferType } from 'yup';
import type { SignableRow } from '../../database/models';
import type { Call, WriteCall } from '../../services/context';
import type { Collectable } from '../../services/signing/collectable';

/** What a module says of its record, to get the routes that all signed records share. */
export interface SignableResource<
  Row extends SignableRow = SignableRow,
  Create extends AnyObjectSchema = AnyObjectSchema,
  Edit extends AnyObjectSchema = AnyObjectSchema,
> {
  signing: Collectable<Row>;
  /** `values` checks the input's references and gives the row's columns. */
  create: {
    schema: Create;
    values(call: WriteCall, input: InferType<Create>): Promise<Partial<Attributes<Row>> & { companyId: string }>;
  };
  edit?: { schema: Edit; values(call: WriteCall, input: InferType<Edit>, row: Row): Promise<Partial<Attributes<Row>>> };
  list: { search: string; sorts: Record<string, string>; defaultSort: string };
  visibleTo?(call: Call): WhereOptions;
  /** Columns that a new version does not inherit. */
  freshVersion?: AnyObject;
  /** For a record that starts as a draft: just before it is frozen, and just after it is a draft again. */
  onSend?(call: WriteCall, row: Row): Promise<void>;
  onRecall?(call: WriteCall, row: Row): Promise<void>;
}
