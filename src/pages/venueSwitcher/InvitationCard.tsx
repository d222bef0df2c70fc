import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Profile } from '../../api/types';
import { Button } from '../../components/Button';
import { IconSquare } from '../../components/IconSquare';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { useAppDispatch } from '../../redux/store';
import { venueSelected } from '../../redux/workspaceSlice';
import { useAcceptInvitation, useDeclineInvitation } from '../../services/people';

export function InvitationCard({ invitation }: { invitation: Profile['invitations'][number] }) {
  const { t } = useTranslation('venueSwitcher');
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { showSuccess, showError } = useFeedback();
  const { id, role, venueId, venueName: venue, expiresAt } = invitation;
  const acceptInvitation = useAcceptInvitation(id);
  const declineInvitation = useDeclineInvitation(id);
  const [isConfirmingDecline, setIsConfirmingDecline] = useState(false);

  async function joinVenue() {
    await acceptInvitation.mutateAsync();
    showSuccess(t('invitation.accepted', { venue }));
    dispatch(venueSelected(venueId));
  }

  return (
    <Surface>
      <View className="flex-row items-center gap-3">
        <IconSquare icon={Sms} size={48} />
        <View className="flex-1">
          <Text variant="section">{venue}</Text>
          <Text variant="secondary">{t(`invitation.roles.${role}`)}</Text>
          <Text variant="secondary">
            {t('invitation.validUntil', { date: format.shortDate(expiresAt) })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          write
          variant="secondary"
          className="grow"
          label={t('invitation.decline')}
          accessibilityLabel={t('invitation.declineLabel', { venue })}
          onPress={() => setIsConfirmingDecline(true)}
        />
        <Button
          write
          className="grow"
          label={t('invitation.accept')}
          accessibilityLabel={t('invitation.acceptLabel', { venue })}
          onPress={() => joinVenue().catch(showError)}
        />
      </View>
      <ConfirmSheet
        destructive
        visible={isConfirmingDecline}
        onClose={() => setIsConfirmingDecline(false)}
        title={t('invitation.declineTitle')}
        message={t('invitation.declineMessage', { venue })}
        confirmLabel={t('invitation.decline')}
        successMessage={t('invitation.declined')}
        onConfirm={() => declineInvitation.mutateAsync()}
      />
    </Surface>
  );
}
