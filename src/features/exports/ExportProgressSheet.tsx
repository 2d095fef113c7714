import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlay/Sheet';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useFormatter } from '@/i18n/use-formatter';
import { useTheme } from '@/theme/ThemeProvider';

import type { ExportFormat } from './export-formats';
import type { ExportProgress } from './use-export-job';

interface ExportProgressSheetProps {
  format: ExportFormat;
  progress: ExportProgress;
  onCancel: () => void;
}

export function ExportProgressSheet({ format, progress, onCancel }: ExportProgressSheetProps): ReactNode {
  const { t } = useTranslation(['exports', 'common']);
  const { formatNumber } = useFormatter();
  const { colors } = useTheme();

  function describeProgress(): string {
    switch (progress.step) {
      case 'loadingReports':
        return t('progress.loadingReports', {
          number: progress.loadedCount + 1,
          totalCount: progress.totalCount,
        });
      case 'downloading':
        return t('progress.downloading', { kilobytes: formatNumber(progress.byteCount / 1000) });
      default:
        return t(`progress.${progress.step}`);
    }
  }

  const description = describeProgress();
  return (
    <Sheet title={t(`format.${format}.title`)} onClose={onCancel}>
      <View className="gap-3 px-4 pb-2 pt-6">
        <View className="h-9 justify-center">
          {progress.step === 'loadingReports' ? (
            <ProgressBar fraction={progress.loadedCount / progress.totalCount} label={description} />
          ) : (
            <ActivityIndicator size="large" color={colors.accent} aria-label={description} />
          )}
        </View>
        <Text weight="medium" color="title" tabular className="mb-3 text-center">
          {description}
        </Text>
        <Button variant="outline" label={t('common:cancel')} onPress={onCancel} />
      </View>
    </Sheet>
  );
}
