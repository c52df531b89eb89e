import type { ReactElement } from 'react';
import { useDesktop } from '@/hooks/appearance';
import { Button, type Actions } from './Button';
import { Row } from './Row';

interface ButtonRowProps {
  actions?: Actions;
  /** The one filled button, which comes last. */
  primary?: Actions[number];
}

/** On a phone the buttons fill the width, and wrap when they must. */
export function ButtonRow({ actions = [], primary }: ButtonRowProps): ReactElement | null {
  const grow = !useDesktop();
  const offered = [...actions, primary].flatMap((action) => action || []);
  if (offered.length === 0) return null;
  return (
    <Row wrap>
      {offered.map((action) => (
        <Button key={action.label} {...action} kind={action === primary ? 'filled' : 'outlined'} grow={grow} />
      ))}
    </Row>
  );
}
