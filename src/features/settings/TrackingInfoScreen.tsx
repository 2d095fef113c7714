import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/IconCircle';
import { Screen } from '@/components/Screen';
import { ScreenIntro } from '@/components/ScreenIntro';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';

const TOPICS = [
  { topic: 'what', icon: 'navigate-outline' },
  { topic: 'when', icon: 'time-outline' },
  { topic: 'who', icon: 'people-outline' },
  { topic: 'storage', icon: 'server-outline' },
  { topic: 'choice', icon: 'options-outline' },
] as const;

export function TrackingInfoScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'trackingInfo' });
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScreenScrollView hasBottomInset contentClassName="gap-5 p-4 pb-8">
        <ScreenIntro title={t('heading')} message={t('summary')} />
        {TOPICS.map(({ topic, icon }) => (
          <View key={topic} className="flex-row gap-3">
            <IconCircle icon={icon} />
            <View className="flex-1 gap-0.5">
              <Text role="heading" variant="subheading">
                {t(`${topic}.title`)}
              </Text>
              <Text size={14}>{t(`${topic}.text`)}</Text>
            </View>
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
