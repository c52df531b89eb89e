import { chileTime, type AlertRecipient } from '@treile/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import type { Tone } from '@/constants/Colors';
import { useNames } from '@/hooks/companies';

interface RecipientsProps {
  recipients: AlertRecipient[];
}

function standing({ receivedAt, mailedAt, muted }: AlertRecipient): { label: string; tone: Tone } {
  if (receivedAt) return { label: `Entregada, ${chileTime(receivedAt)}`, tone: 'success' };
  if (muted) return { label: 'Avisos desactivados', tone: 'neutral' };
  return { label: mailedAt ? 'Enviada por correo' : 'Aún sin entregar', tone: 'warning' };
}

/** Those who have not received it come first. */
export function Recipients({ recipients }: RecipientsProps): ReactElement {
  const nameOf = useNames();
  if (recipients.length === 0)
    return (
      <Notice
        tone="warning"
        text="Nadie más tiene esos roles, así que nadie fue avisado. Avise por radio o por teléfono."
      />
    );
  const reached = recipients.filter(({ receivedAt }) => receivedAt);
  return (
    <Section title={`Entregada a ${reached.length} de ${recipients.length}`}>
      <Card roomy>
        <ExpandableList
          items={[...recipients.filter(({ receivedAt }) => !receivedAt), ...reached]}
          initialCount={30}
          moreLabel="Ver más"
          renderItem={(recipient) => (
            <Row key={recipient.userId}>
              <AppText grow>{nameOf(recipient.userId)}</AppText>
              <Badge {...standing(recipient)} />
            </Row>
          )}
        />
      </Card>
    </Section>
  );
}
