import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { HeroScreen } from '@/features/auth/HeroScreen';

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
    <HeroScreen headline={t('welcome.heading')} summary={t('welcome.message')}>
      <View className="gap-3 p-4">
        <OptionCard option="join" icon="key-outline" onPress={() => navigation.navigate('JoinCompany')} />
        <OptionCard
          option="create"
          icon="business-outline"
          onPress={() => navigation.navigate('CreateCompany')}
        />
      </View>
      <AccountFooter />
    </HeroScreen>
  );
}
