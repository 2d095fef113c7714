import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionBand } from '@/components/SectionBand';
import { SectionTitle } from '@/components/SectionTitle';

export function ReportSection({
  children,
  ...titleProps
}: ComponentProps<typeof SectionTitle> & { children: ReactNode }): ReactNode {
  return (
    <>
      <SectionBand />
      <SectionTitle {...titleProps} />
      <View className="gap-3 px-4 pb-4">{children}</View>
    </>
  );
}
