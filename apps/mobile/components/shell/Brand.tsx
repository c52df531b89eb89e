import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Row';

interface BrandProps {
  size?: number;
}

export function Brand({ size = 32 }: BrandProps): ReactElement {
  return (
    <Row gap={12}>
      <Logo size={size} />
      <AppText variant="title" style={{ fontSize: size * 0.625 }}>
        Treile
      </AppText>
    </Row>
  );
}
