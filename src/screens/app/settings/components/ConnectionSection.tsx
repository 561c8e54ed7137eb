import Link from 'lucide-react-native/icons/link';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { OlderHistoryCard } from '@/components/OlderHistoryCard';
import { QueryView } from '@/components/QueryView';
import { SectionLabel } from '@/components/SectionLabel';
import { useConnect } from '@/contexts/ConnectProvider';
import { useDataset, useRuntime } from '@/contexts/runtime-context';
import type { Connection } from '@/domain/sync.types';
import { useConnection } from '@/hooks/useSyncStatus';
import { describeSignInOffer } from '../sign-in-offer';
import { ConnectionStatusRows } from './ConnectionStatusRows';
import { DisconnectRow } from './DisconnectRow';

/** Shows the user's own connection, also in sample mode. */
export function ConnectionSection() {
  const connectionQuery = useConnection(useRuntime().userDataset);
  const { isSample } = useDataset();
  return (
    <>
      <SectionLabel>Health service</SectionLabel>
      <QueryView query={connectionQuery}>
        {(connection) => (
          <ListGroup>
            {connection && <ConnectionStatusRows connection={connection} />}
            <SignInRow connection={connection} />
            {connection && <DisconnectRow />}
          </ListGroup>
        )}
      </QueryView>
      {!isSample && <OlderHistoryCard />}
    </>
  );
}

function SignInRow({ connection }: { connection: Connection | null }) {
  const { connect, isConnecting } = useConnect();
  const offer = describeSignInOffer(connection, useRuntime().healthProvider.displayName);
  if (!offer) return null;
  return (
    <ListRow
      {...offer}
      icon={connection ? LockKeyholeOpen : Link}
      isBusy={isConnecting}
      onPress={connect}
    />
  );
}
