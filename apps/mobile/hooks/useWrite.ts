import {
  useMutation,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { errorMessage, hasCode } from '@/services/apiError';
import { toast } from '@/services/feedback';
import { ACCOUNT_KEY } from '@/services/queryCache';

export interface Write<Input, Answer> {
  /** For a form, which shows the failure itself: rejects with it. */
  submit: (input: Input) => Promise<Answer>;
  /** For a lone button: a failure is shown in a toast. */
  run: (input: Input, onSuccess?: (answer: Answer) => void) => void;
  isPending: boolean;
}

/** A change on the server, after which the queries under `refresh` are reloaded. */
export function useWrite<Input = void, Answer = void>(
  send: (input: Input) => Promise<Answer>,
  refresh: QueryKey[] = []
): Write<Input, Answer> {
  const client = useQueryClient();
  const reload = (keys: QueryKey[]): Promise<unknown> =>
    Promise.all(keys.map(queryKey => client.invalidateQueries({ queryKey })));

  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => send(input),
    onSuccess: () => reload(refresh),
    // A refusal often means that the screen was out of date.
    onError: error =>
      void reload(
        hasCode(error, 'DISCLAIMER_REQUIRED') ? [ACCOUNT_KEY] : refresh
      ),
  });

  return {
    submit: mutateAsync,
    run: (input, onSuccess) =>
      void mutateAsync(input).then(onSuccess, error =>
        toast(errorMessage(error))
      ),
    isPending,
  };
}
