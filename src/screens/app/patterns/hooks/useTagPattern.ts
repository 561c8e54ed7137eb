import { useMemo, useState } from 'react';
import { computeTagPattern, listPatternTags, type CheckInNight } from '@/domain/journal/patterns';

/** Computes the pattern of the selected tag only. `pattern` is null while no check-in has a tag. */
export function useTagPattern(checkIns: readonly CheckInNight[]) {
  const [chosenTag, selectTag] = useState<string>();
  const tags = useMemo(() => listPatternTags(checkIns), [checkIns]);
  const tag = chosenTag ?? tags[0];
  const pattern = useMemo(
    () => (tag === undefined ? null : computeTagPattern(checkIns, tag)),
    [checkIns, tag],
  );
  return { tags, pattern, selectTag };
}
