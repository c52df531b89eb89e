import { counted, dotted, matchesSearch, rowsAt, type Post } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChecksField } from '@/components/ui/ChecksField';
import { SearchBox } from '@/components/ui/SearchBox';
import type { FieldBinding } from '@/hooks/form';
import { usePublishedMatrices } from '@/hooks/notices';

interface RiskPickerProps extends FieldBinding<string[]> {
  post: Post;
}

const SHOWN = 12;

export function RiskPicker({ post, value, onChange }: RiskPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const options = rowsAt(usePublishedMatrices(), post.siteId).map(({ id, risk, hazard, task }) => ({
    value: id,
    label: risk,
    detail: dotted(hazard, task),
  }));
  const found = options.filter(({ label, detail }) => matchesSearch(`${label} ${detail}`, query)).slice(0, SHOWN);
  return (
    <Card>
      <AppText tone="warning">{`La matriz no tiene filas para ${post.position ? `el cargo «${post.position}»` : 'quienes no tienen cargo'}.`}</AppText>
      {options.length > SHOWN && (
        <SearchBox label={`Buscar entre ${counted(options.length, 'riesgo')}`} value={query} onChange={setQuery} />
      )}
      <ChecksField
        label="¿Qué riesgos le corresponden?"
        options={options.filter((option) => found.includes(option) || value.includes(option.value))}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
