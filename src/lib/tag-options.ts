import Coffee from 'lucide-react-native/icons/coffee';
import Plane from 'lucide-react-native/icons/plane';
import Tag from 'lucide-react-native/icons/tag';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wine from 'lucide-react-native/icons/wine';
import { BUILT_IN_TAGS } from '@/domain/records';

const BUILT_IN_OPTIONS = {
  alcohol: { label: 'Alcohol', icon: Wine },
  'caffeine late': { label: 'Caffeine late', icon: Coffee },
  travel: { label: 'Travel', icon: Plane },
  illness: { label: 'Illness', icon: Thermometer },
};

/** Returns the label and icon of a journal tag. A custom tag is shown as it was typed. */
export function getTagOption(tag: string) {
  const builtInTag = BUILT_IN_TAGS.find((candidate) => candidate === tag);
  return { value: tag, ...(builtInTag ? BUILT_IN_OPTIONS[builtInTag] : { label: tag, icon: Tag }) };
}
