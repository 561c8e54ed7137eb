import Link from 'lucide-react-native/icons/link';
import { Banner } from '@/components/Banner';
import { useConnect } from '@/contexts/ConnectProvider';
import { useConnection } from '@/hooks/useSyncStatus';

export function ConnectBanner() {
  const { connect } = useConnect();
  const isDisconnected = useConnection().data === null;
  if (!isDisconnected) return null;

  return (
    <Banner icon={Link} text="Not connected" action={{ label: 'Connect', onPress: connect }} />
  );
}
