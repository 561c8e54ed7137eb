import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { AppText } from '@/components/AppText';
import { RestoreDialogs } from '@/components/backup/RestoreDialogs';
import { useRestore } from '@/components/backup/useRestore';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { SwitchRow } from '@/components/ToggleRows';
import { useDataset } from '@/contexts/runtime-context';
import { useExport } from '@/hooks/useExport';
import { useSampleMode } from '@/hooks/useSampleMode';
import { DeleteAllRow } from './DeleteAllRow';

const SAMPLE_MODE_ROW_PROPS = { isDisabled: true, description: 'Not available in sample mode' };

export function DataSection() {
  const { isSample } = useDataset();
  const { startExport, progress, isExporting } = useExport();
  const { setSampleMode, isOpeningSample } = useSampleMode();
  const restore = useRestore();

  return (
    <>
      <SectionLabel>Your data</SectionLabel>
      <ListGroup>
        <ListRow
          icon={Download}
          title="Export"
          description={
            isExporting ? `Preparing the file… ${progress}%` : 'Everything, as one JSON file'
          }
          isBusy={isExporting}
          onPress={startExport}
          {...(isSample && SAMPLE_MODE_ROW_PROPS)}
        />
        <ListRow
          icon={ArchiveRestore}
          title="Restore from a file"
          description="Adds to what’s on this phone"
          isBusy={restore.isBusy}
          onPress={restore.startRestore}
          {...(isSample && SAMPLE_MODE_ROW_PROPS)}
        />
        <DeleteAllRow />
      </ListGroup>
      <AppText variant="caption" tone="muted" className="px-1.5 pb-1">
        Your data stays out of cloud backups. To move to a new phone, export it here and restore it
        there.
      </AppText>
      <ListGroup>
        <SwitchRow
          icon={FlaskConical}
          title="Sample mode"
          description="Your own data stays untouched"
          value={isSample || isOpeningSample}
          onChange={setSampleMode}
        />
      </ListGroup>
      <RestoreDialogs restore={restore} />
    </>
  );
}
