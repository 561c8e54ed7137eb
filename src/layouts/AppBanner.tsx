import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Unlink from 'lucide-react-native/icons/unlink';
import { Banner } from '@/components/Banner';
import { useConnect } from '@/contexts/ConnectProvider';
import { useDataset } from '@/contexts/runtime-context';
import { needsReconnect } from '@/domain/connection';
import { useConnection } from '@/hooks/useSyncStatus';

/** The notice that every screen shows under its header, if any. */
export function AppBanner() {
  const { isSample } = useDataset();
  const connection = useConnection().data;
  const { connect } = useConnect();

  if (isSample) {
    return (
      <Banner
        tone="sample"
        icon={FlaskConical}
        text="Sample data"
        action={{ label: 'Connect', onPress: connect }}
      />
    );
  }
  if (connection && needsReconnect(connection)) {
    return (
      <Banner
        icon={Unlink}
        text="Reconnect to sync"
        action={{ label: 'Reconnect', onPress: connect }}
      />
    );
  }
  return null;
}
