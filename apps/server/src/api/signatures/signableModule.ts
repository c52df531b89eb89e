import { archiveSchema, deviceSignatureSchema, signableQuerySchema, signableRules } from '@treile/domain';
import type { AnyObjectSchema } from 'yup';
import type { SignableRow } from '../../database/models';
import { read, write, type Route } from '../../http/endpoint';
import { whoeverFinds } from '../../services/access';
import { outgoingMessages } from '../../services/rateLimit';
import type { ApiModule } from '../module';
import type { SignableResource } from './definition';
import * as operations from './operations';
import { findSignable, listSignables, readSignable, unsignedRecords } from './queries';

type Options = Partial<Pick<Parameters<typeof write>[0], 'method' | 'schema' | 'status' | 'allowance'>>;

/** One more write of a module's own, at `POST /<collection>/:id/<name>`. */
type Extras = Record<string, { schema: AnyObjectSchema; run: operations.Operation<never> }>;

/** The routes, reader and field pack of a record that people sign. */
export function signableModule<Row extends SignableRow, Create extends AnyObjectSchema, Edit extends AnyObjectSchema>(
  definition: SignableResource<Row, Create, Edit>,
  extras: Extras = {},
): ApiModule {
  const resource = definition as unknown as SignableResource;
  const { kind } = resource.signing;
  const rules = signableRules[kind];
  const path = `/${rules.collection}`;
  const writing = (suffix: string, operation: operations.Operation<never>, options: Options = {}): Route =>
    write({
      method: 'post',
      path: path + suffix,
      permission: rules.edit,
      ...options,
      run: (call, args) => operation(resource, call, args as never),
      reply: (call, { id }) => readSignable(call, resource, id),
    });
  return {
    routes: [
      read({
        path,
        permission: rules.read,
        schema: signableQuerySchema,
        run: (call, { input }) => listSignables(call, resource, input),
      }),
      read({ path: `${path}/:id`, permission: rules.read, run: (call, { id }) => readSignable(call, resource, id) }),
      writing('', operations.create, { schema: resource.create.schema, status: 201 }),
      ...(resource.edit ? [writing('/:id', operations.edit, { method: 'patch', schema: resource.edit.schema })] : []),
      writing('/:id', operations.remove, { method: 'delete' }),
      writing('/:id/signatures', operations.signOnDevice, { schema: deviceSignatureSchema }),
      writing('/:id/send', operations.send, { allowance: outgoingMessages }),
      ...(rules.drafted ? [writing('/:id/withdraw', operations.recall)] : []),
      writing('/:id/versions', operations.startVersion, { status: 201 }),
      writing('/:id/archive', operations.archive, { schema: archiveSchema }),
      ...Object.entries(extras).map(([name, { schema, run }]) => writing(`/:id/${name}`, run, { schema })),
    ],
    readers: { [kind]: resource.visibleTo ? whoeverFinds((call, id) => findSignable(call, resource, id)) : rules.read },
    fieldPack: {
      [rules.collection]: {
        permission: rules.read,
        load: (call, companyId) => unsignedRecords(call, resource, companyId),
      },
    },
    signables: [resource.signing],
  };
}
