import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { AppPage } from '@/layouts/AppPage.layout';
import { TabHeader } from '@/layouts/TabHeader';
import { EntrySheet, type EditorTarget } from './components/Entry.sheet';
import { EntryList } from './components/EntryList';

export function JournalScreen() {
  const [editorTarget, setEditorTarget] = useState<EditorTarget>(null);
  const addEntry = () => setEditorTarget('new');

  const addButton = <IconButton icon={Plus} label="New check-in" onPress={addEntry} />;
  return (
    <AppPage isScrollable={false} header={<TabHeader title="Journal" trailing={addButton} />}>
      <EntryList onAdd={addEntry} onEdit={setEditorTarget} />
      <EntrySheet target={editorTarget} onClose={() => setEditorTarget(null)} />
    </AppPage>
  );
}
