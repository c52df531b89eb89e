import { claimName, criterionLabels, formatInstant, formatNumber, type Accident } from '@treile/domain';
import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { PhotoStrip } from '@/components/files/PhotoStrip';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { useNames } from '@/hooks/companies';
import { AccidentBadges } from './AccidentBadges';

interface AccidentCardProps {
  accident: Accident;
}

export function AccidentCard({ accident }: AccidentCardProps): ReactElement {
  const nameOf = useNames();
  const { kind, siteId, criteria, diatFolio, lostDays, chargedDays } = accident;
  return (
    <Card roomy>
      <AccidentBadges accident={accident} />
      <AppText selectable>{accident.description}</AppText>
      <PhotoStrip photoKeys={accident.photoKeys} large />
      <Divider />
      <Facts
        facts={{
          Fecha: formatInstant(accident.occurredAt),
          'Centro de trabajo': siteId && nameOf(siteId),
          Gravedad: criteria.map((criterion) => criterionLabels[criterion]).join('. '),
          [`Folio ${claimName(kind)}`]: diatFolio,
          'Días perdidos': kind !== 'incident' && formatNumber(lostDays),
          'Días cargo': chargedDays > 0 && formatNumber(chargedDays),
        }}
      />
    </Card>
  );
}
