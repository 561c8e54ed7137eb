import { showToast } from '@/components/overlays/show-toast';
import { useRuntime } from '@/contexts/runtime-context';
import { useSingleMutation } from './useSingleMutation';

export function useSampleMode() {
  const { setSampleMode } = useRuntime();
  const { start, isPending, variables } = useSingleMutation('setSampleMode', {
    mutationFn: setSampleMode,
    onError: () => showToast('That didn’t work. Please try again.'),
  });
  return { setSampleMode: start, isOpeningSample: isPending && variables };
}
