import { useState } from 'react';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTabs } from '@/components/ui/SectionTabs';
import { useServices } from '@/hooks/useApp';
import { FileImportTab } from './FileImportTab';
import { HealthImportTab } from './HealthImportTab';

type ImportTab = 'files' | 'health';

export function ImportScreen({ initialTab }: { initialTab: ImportTab }) {
  const { health } = useServices();
  const [tab, setTab] = useState(initialTab);
  const options: { label: string; value: ImportTab }[] = [
    { label: 'Files', value: 'files' },
    { label: health.name, value: 'health' },
  ];
  return (
    <Screen>
      <ScreenHeader title="Add games" subtitle="From any watch that records GPS" />
      <SectionTabs label="Import source" options={options} value={tab} onChange={setTab} />
      {tab === 'files' ? <FileImportTab /> : <HealthImportTab />}
    </Screen>
  );
}
