import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { Screen } from '@/components/Screen';
import { ScreenIntro } from '@/components/ScreenIntro';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BrandMark } from '@/features/auth/BrandMark';

import { AccountFooter } from './AccountFooter';

interface OptionCardProps {
  option: 'join' | 'create';
  icon: IconName;
  onPress: () => void;
}

function OptionCard({ option, icon, onPress }: OptionCardProps): ReactNode {
  const { t } = useTranslation('onboarding');
  return (
    <Touchable onPress={onPress}>
      <Card className="flex-row items-center gap-4">
        <IconCircle icon={icon} size={52} />
        <View className="flex-1 gap-0.5">
          <Text variant="micro" weight="bold" color="accent">
            {t(`${option}.audience`)}
          </Text>
          <Text variant="heading">{t(`${option}.title`)}</Text>
          <Text variant="caption">{t(`${option}.summary`)}</Text>
        </View>
        <Icon name="chevron-forward" size={18} color="disabled" />
      </Card>
    </Touchable>
  );
}

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenScrollView hasBottomInset>
        <View className="grow gap-3 px-4 py-8">
          <View className="mb-4">
            <BrandMark />
          </View>
          <ScreenIntro title={t('welcome.heading')} message={t('welcome.message')} />
          <OptionCard option="join" icon="key-outline" onPress={() => navigation.navigate('JoinCompany')} />
          <OptionCard
            option="create"
            icon="business-outline"
            onPress={() => navigation.navigate('CreateCompany')}
          />
        </View>
        <AccountFooter />
      </ScreenScrollView>
    </Screen>
  );
}
