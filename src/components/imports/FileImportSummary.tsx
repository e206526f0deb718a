import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/Bars';
import { Card } from '@/components/ui/Card';
import { joinDetails, preventLineBreaks } from '@/logic/format/details';
import { formatCount } from '@/logic/format/measurement';
import type { FileImportState } from '@/store/imports/createFileImportStore';
import type { ImportResult } from '@/store/imports/importResult';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';

const SKIP_LABELS = [
  ['overlapping', 'already here'],
  ['failed', "couldn't be used"],
  ['cancelled', 'cancelled'],
] as const;

export function FileImportSummary({
  fileImports,
  isImporting,
}: Pick<FileImportState, 'fileImports' | 'isImporting'>) {
  const maxFontScale = useMaxFontScale('headline');
  const countResults = (status: ImportResult['status']) =>
    fileImports.filter(({ result }) => result?.status === status).length;
  const fileCount = fileImports.length;
  const processedCount = fileImports.filter(({ result }) => result).length;
  const addedCount = countResults('added');
  const finalTitle = addedCount > 0 ? `${formatCount(addedCount, 'game')} added` : 'No games added';
  const details = [
    isImporting ? `${addedCount} added` : formatCount(fileCount, 'file'),
    ...SKIP_LABELS.filter(([status]) => countResults(status) > 0).map(
      ([status, label]) => `${countResults(status)} ${label}`,
    ),
  ];
  return (
    <Card style={styles.card}>
      <AppText
        role="heading"
        variant="heading"
        aria-live={isImporting ? 'off' : 'polite'}
        maxFontSizeMultiplier={maxFontScale}
      >
        {isImporting ? `Importing ${Math.min(processedCount + 1, fileCount)} of ${fileCount}` : finalTitle}
      </AppText>
      {isImporting && <ProgressBar fraction={processedCount / fileCount} />}
      <AppText variant="label" color="textSecondary">
        {joinDetails(details.map(preventLineBreaks))}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, marginHorizontal: spacing.md, marginTop: 12 } });
