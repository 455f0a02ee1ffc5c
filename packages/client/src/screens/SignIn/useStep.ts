/** One request of the sign-in. A refusal shows beside its field, and silence as a toast. */
import { useMutation } from '@tanstack/react-query';

import { showToast } from '../../components';
import { t } from '../../i18n';
import { ApiFailure } from '../../lib/api';
import { describeFailure } from '../../lib/describeFailure';

const EXPLAINED = [
  'wrong_code',
  'code_expired',
  'mail_unavailable',
  'provider_unavailable'
] as const;

export interface Step<Input> {
  /** Does nothing while the last run is under way. */
  run: (input: Input) => void;
  isBusy: boolean;
}

export function useStep<Input>(
  send: (input: Input) => Promise<void>,
  showRefusal: (message: string) => void
): Step<Input> {
  const { mutate, isPending } = useMutation({
    mutationFn: send,
    onError(error) {
      const code = error instanceof ApiFailure ? error.code : undefined;
      const known = EXPLAINED.find((explained) => explained === code);
      if (known) showRefusal(t(`account.refused.${known}`));
      else (code ? showRefusal : showToast)(describeFailure(error));
    }
  });
  return { run: (input) => isPending || mutate(input), isBusy: isPending };
}
