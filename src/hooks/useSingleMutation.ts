import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';

/** A mutation whose `start` does nothing while one with the same `name` is pending. */
export function useSingleMutation<Result, Variables = void>(
  name: string,
  options: UseMutationOptions<Result, Error, Variables>,
) {
  const queryClient = useQueryClient();
  const mutationKey = [name];
  const mutation = useMutation({ ...options, mutationKey });

  function start(variables: Variables): void {
    // `isPending` changes only with the next render, which a double press can precede.
    if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(variables);
  }

  return { ...mutation, start };
}
