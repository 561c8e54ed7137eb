import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryView } from '@/components/QueryView';
import type { Plan } from '@/domain/records';
import { AppPage } from '@/layouts/AppPage.layout';
import { TabHeader } from '@/layouts/TabHeader';
import { PlanForm } from './components/PlanForm';
import { PlanList } from './components/PlanList';
import { usePlanWeeks } from './hooks/usePlanWeeks';

export function PlansScreen() {
  const weeksQuery = usePlanWeeks();
  const [editor, setEditor] = useState<{ plan: Plan | null } | null>(null);
  const addPlan = () => setEditor({ plan: null });
  const closeEditor = () => setEditor(null);

  const addButton = <IconButton icon={Plus} label="New plan" onPress={addPlan} />;
  return (
    <AppPage header={<TabHeader title="Plans" trailing={addButton} />}>
      <QueryView query={weeksQuery}>
        {(weeks) => <PlanList {...weeks} onAdd={addPlan} onEdit={(plan) => setEditor({ plan })} />}
      </QueryView>
      <Sheet
        isOpen={editor !== null}
        onClose={closeEditor}
        title={editor?.plan ? 'Edit plan' : 'New plan'}
      >
        <PlanForm plan={editor?.plan ?? null} onDone={closeEditor} />
      </Sheet>
    </AppPage>
  );
}
