import Clock from 'lucide-react-native/icons/clock';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { memo } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { playCommitHaptic } from '@/components/ui/haptics';
import { ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { useFeatureStore } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useApp';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { createFileImportStore, type FileImport } from '@/store/imports/createFileImportStore';
import { FileImportGuide } from './FileImportGuide';
import { FileImportSummary } from './FileImportSummary';
import { ImportRow } from './ImportRow';

const FileRow = memo(function FileRow({
  fileImport,
  isImporting,
}: {
  fileImport: FileImport;
  isImporting: boolean;
}) {
  return (
    <ImportRow
      title={fileImport.fileName}
      result={fileImport.result}
      pendingStatus={{ icon: Clock, description: isImporting ? 'Reading…' : 'Waiting' }}
      isImporting={isImporting}
      showsGameDate
    />
  );
});

export function FileImportTab() {
  const { filePicker } = useServices();
  const { fileImports, isImporting, importFiles, cancelImport } = useFeatureStore(
    createFileImportStore,
    (state) => state,
  );
  const currentIndex = fileImports.findIndex((fileImport) => !fileImport.result);
  const chooseFiles = useAsyncAction(async () => {
    const files = await filePicker.pickFiles();
    if (files.length === 0) return;
    await importFiles(files);
    playCommitHaptic();
  });

  return (
    <>
      {fileImports.length === 0 ? (
        <FileImportGuide />
      ) : (
        <>
          <FileImportSummary fileImports={fileImports} isImporting={isImporting} />
          <FlatList
            data={fileImports}
            renderScrollComponent={(scrollProps) => <ScreenScroll hasDivider {...scrollProps} />}
            renderItem={({ item, index }) => (
              <FileRow fileImport={item} isImporting={index === currentIndex} />
            )}
          />
        </>
      )}
      <ScreenFooter>
        <FieldError message={chooseFiles.error ? "Couldn't open your files. Try again." : null} />
        {isImporting ? (
          <Button label="Cancel import" variant="secondary" onPress={cancelImport} />
        ) : (
          <Button
            label={fileImports.length === 0 ? 'Choose files' : 'Choose more files'}
            icon={FolderOpen}
            isLoading={chooseFiles.isPending}
            onPress={chooseFiles.runAction}
          />
        )}
      </ScreenFooter>
    </>
  );
}
