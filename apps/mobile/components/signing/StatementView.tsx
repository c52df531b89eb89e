import { stackedRows, statementOf, type SignedContent } from '@treile/domain';
import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Facts } from '@/components/ui/Facts';

interface StatementViewProps {
  content: SignedContent;
  /** For the person about to sign: with the title and what they affirm. */
  forSigner?: boolean;
}

export function StatementView({ content, forSigner }: StatementViewProps): ReactElement {
  const { title, facts, sections, declaration } = statementOf(content);
  return (
    <Column>
      {forSigner && <AppText variant="strong">{title}</AppText>}
      <Facts facts={facts} columns={forSigner ? 2 : 3} />
      {sections.map(({ heading, text, table }) => (
        <Column key={heading} gap={8}>
          <Divider />
          <AppText variant="label" muted>
            {heading}
          </AppText>
          {text ? <AppText selectable>{text}</AppText> : null}
          {stackedRows(table).map((row, index) => (
            <Column key={index} gap={0}>
              <AppText>{row.title}</AppText>
              <AppText variant="small" muted>
                {row.details.join('\n')}
              </AppText>
            </Column>
          ))}
        </Column>
      ))}
      {forSigner && <AppText>{`${declaration} Acepto firmar electrónicamente.`}</AppText>}
    </Column>
  );
}
