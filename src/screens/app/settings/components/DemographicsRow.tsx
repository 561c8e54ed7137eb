import Cake from 'lucide-react-native/icons/cake';
import { useState } from 'react';
import {
  DEMOGRAPHICS_TITLE,
  DemographicsSheet,
} from '@/components/demographics/Demographics.sheet';
import { ListRow } from '@/components/ListRow';
import { useUserProfile } from '@/hooks/useUserProfile';
import { formatDemographics } from '@/lib/format-demographics';

export function DemographicsRow() {
  const profile = useUserProfile().data;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={Cake}
        title={DEMOGRAPHICS_TITLE}
        description={profile && formatDemographics(profile)}
        onPress={() => setIsEditing(true)}
      />
      <DemographicsSheet isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
