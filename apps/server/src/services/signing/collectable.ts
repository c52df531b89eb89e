import { signableRules, statementOf, type SignableKind, type SignedContent, type Signer } from '@treile/domain';
import type { Content } from 'pdfmake/interfaces';
import type { ModelStatic } from 'sequelize';
import type { SignableRow } from '../../database/models';
import type { Scope, Services, Signable, Work } from '../context';
import * as block from '../pdf/blocks';
import { textTable } from '../pdf/table';

/** A kind of record whose signatures are collected one by one, on a device or through links. */
export interface Collectable<Row extends SignableRow = SignableRow> extends Signable {
  kind: SignableKind;
  table: ModelStatic<Row>;
  /** Who must sign, with their present names and addresses. */
  signers(scope: Scope, row: Row): Promise<Signer[]>;
  /** Each signs only their own part, and the record is sealed when someone closes it. Its PDF goes to none of them. */
  closedByHand?: boolean;
  /** In the transaction of its last signature. */
  onSigned?(work: Work, row: Row): Promise<void>;
}

export function collectableOf({ catalog }: Services, kind: SignableKind): Collectable {
  return catalog.signables[kind] as Collectable;
}

function statementBody(content: SignedContent): Content[] {
  const { title, facts, sections, declaration } = statementOf(content);
  return [
    block.title(title),
    block.factsGrid(facts),
    ...sections.flatMap(({ heading, text, table }) =>
      table ? textTable(block.sectionHeading(heading), table) : [block.sectionHeading(heading), text ?? ''],
    ),
    block.together(block.sectionHeading('Declaración'), declaration),
  ];
}

/** Its PDF is its statement. */
export function collectable<Row extends SignableRow>(
  definition: Omit<Collectable<Row>, 'title' | 'photoKeys' | 'body'>,
): Collectable<Row> {
  return { title: signableRules[definition.kind].title, photoKeys: () => [], body: statementBody, ...definition };
}
