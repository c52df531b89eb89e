import { dotted, type ReadinessItem } from '@treile/domain';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { openPath } from '@/hooks/navigation';
import { StatusBadge } from './StatusBadge';

export function ReadinessCard({ item, text, reference, status, reason, records, fix }: ReadinessItem): ReactElement {
  const wanting = status !== 'evidenced' && status !== 'not_applicable';
  const sources = records.filter(({ path }) => !wanting || path !== fix.path);
  return (
    <Card role="group" aria-label={`Ítem ${item}`}>
      <Row>
        <AppText variant="small" muted grow>
          {dotted(`Ítem ${item}`, reference)}
        </AppText>
        <StatusBadge status={status} />
      </Row>
      <AppText variant={status === 'not_applicable' ? 'body' : 'strong'} muted={status === 'not_applicable'}>
        {text}
      </AppText>
      <AppText muted>{reason}</AppText>
      {(wanting || sources.length > 0) && (
        <Row wrap>
          {wanting && <Button kind="outlined" label={fix.title} onPress={() => openPath(fix.path)} />}
          {sources.map(({ title, path }) => (
            <Button
              key={path}
              kind="plain"
              icon="file"
              label={title}
              style={{ maxWidth: '100%' }}
              onPress={() => openPath(path)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
