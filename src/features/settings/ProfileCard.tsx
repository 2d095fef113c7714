import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMembership } from '@/services/session-hooks';

import { ProfileNameSheet } from './ProfileNameSheet';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation(['settings', 'records']);
  const { user, member, company } = useMembership();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('profile.edit', { name: member.displayName })}
        onPress={() => setIsEditing(true)}
        className="m-4"
      >
        <Card className="flex-row items-center gap-4">
          <View className="flex-1 gap-0.5">
            <View className="flex-row items-center gap-2">
              <Text variant="heading" className="shrink">
                {member.displayName}
              </Text>
              <Icon name="create-outline" size={18} color="accent" />
            </View>
            <Text size={14}>{`${t(`records:role.${member.role}`)} · ${company.name}`}</Text>
            <Text variant="caption" numberOfLines={1}>
              {user.email}
            </Text>
          </View>
          <Avatar name={member.displayName} size={60} />
        </Card>
      </Touchable>
      {isEditing && <ProfileNameSheet displayName={member.displayName} onClose={() => setIsEditing(false)} />}
    </>
  );
}
