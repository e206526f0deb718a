import { useEffect, useState } from 'react';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTabs } from '@/components/ui/SectionTabs';
import { useFeatureStore } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useApp';
import { createFileImportStore } from '@/store/imports/createFileImportStore';
import { FileImportTab } from './FileImportTab';
import { HealthImportTab } from './HealthImportTab';

type ImportTab = 'files' | 'health';

export function ImportScreen({ initialTab }: { initialTab: ImportTab }) {
  const { health } = useServices();
  const [tab, setTab] = useState(initialTab);
  const clearResults = useFeatureStore(createFileImportStore, (state) => state.clearResults);
  useEffect(() => clearResults, [clearResults]);
  const options: { label: string; value: ImportTab }[] = [
    { label: 'Files', value: 'files' },
    { label: health.name, value: 'health' },
  ];
  return (
    <Screen>
      <ScreenHeader title="Import games" subtitle="From any watch that records GPS" />
      <SectionTabs label="Import source" options={options} value={tab} onChange={setTab} />
      {tab === 'files' ? <FileImportTab /> : <HealthImportTab onOpenFilesTab={() => setTab('files')} />}
    </Screen>
  );
}
