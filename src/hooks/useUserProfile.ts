import { useRuntime } from '@/contexts/runtime-context';
import { readProfile } from '@/db/profile.repository';
import { useLiveQuery } from './useLiveQuery';

/** The user's own profile, also in sample mode. */
export function useUserProfile() {
  const dataset = useRuntime().userDataset;
  return useLiveQuery({ key: ['profile'], topics: ['profile'], read: readProfile, dataset });
}
