import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useMembership } from '@/services/session-hooks';

import { ProfileNameSheet } from './ProfileNameSheet';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation(['settings', 'records']);
  const { user, member, company } = useMembership();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card className="m-4 flex-row items-center gap-3">
      <Avatar name={member.displayName} size={56} />
      <View accessible className="flex-1">
        <Text variant="heading">{member.displayName}</Text>
        <Text size={14}>{`${t(`records:role.${member.role}`)} · ${company.name}`}</Text>
        <Text variant="caption" numberOfLines={1}>
          {user.email}
        </Text>
      </View>
      <View className="-mx-3">
        <IconButton
          icon="create-outline"
          color="accent"
          label={t('profile.edit', { name: member.displayName })}
          onPress={() => setIsEditing(true)}
        />
      </View>
      {isEditing && <ProfileNameSheet displayName={member.displayName} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
