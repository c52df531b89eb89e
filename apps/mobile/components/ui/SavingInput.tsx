import { formatNumber } from '@treile/domain';
import { useRef, useState, type ReactElement } from 'react';
import { messageOf } from '@/services/errors';
import { AppText } from './AppText';
import { Column } from './Column';
import { Input, type InputProps } from './Input';

interface SavingInputProps extends Omit<InputProps, 'onChange' | 'onBlur' | 'error'> {
  limit: number;
  onSave: (text: string) => Promise<void>;
}

/** Saves on every keystroke. Text that could not be saved stays in the box, with the reason under it. */
export function SavingInput({ value, limit, onSave, ...props }: SavingInputProps): ReactElement {
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const outcome = useRef<Promise<string | undefined>>(Promise.resolve(undefined));
  const save = (text: string): void => {
    setTyped(text);
    const excess = text.length > limit ? `Solo se guardan los primeros ${formatNumber(limit)} caracteres.` : undefined;
    outcome.current = onSave(text.slice(0, limit)).then(() => excess, messageOf);
    void outcome.current.then(setError);
  };
  const followStored = (): void => void outcome.current.then((problem) => problem ?? setTyped(undefined));
  return (
    <Column gap={4}>
      <Input {...props} value={typed ?? value} error={error} onChange={save} onBlur={followStored} />
      {error && (
        <AppText role="alert" variant="small" tone="danger">
          {error}
        </AppText>
      )}
    </Column>
  );
}
