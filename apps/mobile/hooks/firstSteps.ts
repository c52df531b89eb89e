import { useQuery } from '@tanstack/react-query';
import type { FirstSteps } from '@treile/domain';
import { drafts } from '@/services/drafts';
import { useCompanyId } from './companies';
import { useReading } from './readings';

interface FirstStepsState {
  /** Undefined while loading, and once the user has dismissed the card. */
  steps: FirstSteps | undefined;
  dismiss: () => Promise<void>;
}

/** The current company's set-up progress. A dismissal is stored on the device, per user and company. */
export function useFirstSteps(): FirstStepsState {
  const companyId = useCompanyId();
  const dismissalKey = `first-steps-dismissed/${companyId}`;
  const dismissal = useQuery({ queryKey: [dismissalKey], queryFn: () => drafts.read<boolean>(dismissalKey) });
  const isVisible = dismissal.isSuccess && !dismissal.data;
  const { value: steps } = useReading<FirstSteps>('/first-steps', { companyId }, isVisible);
  return {
    steps: isVisible ? steps : undefined,
    async dismiss() {
      await drafts.write(dismissalKey, true);
      await dismissal.refetch();
    },
  };
}
