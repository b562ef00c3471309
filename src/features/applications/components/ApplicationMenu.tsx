import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeleteApplicationMutation, type ApplicationCard} from '@core/api/generated';
import {useFounderRoute} from '@core/applications/useFounderRoute';
import {isInAudience, useCurrentUser} from '@core/session/useCurrentUser';
import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {useToast} from '@core/toasts/useToast';
import {ActionSheet, IconButton} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';

interface ApplicationMenuProps {
  card: ApplicationCard;
}

export function ApplicationMenu({card}: ApplicationMenuProps): ReactElement {
  const {t} = useTranslation(['applications', 'common']);
  const navigation = useNavigation();
  const sheet = useDisclosure();
  const {showToast} = useToast();
  const confirmRemoval = useConfirmedRemoval();
  const openFounderRoute = useFounderRoute(card);
  const canDelete = isInAudience(useCurrentUser(), 'leadership');
  const [deleteApplication] = useDeleteApplicationMutation();
  const {id: applicationId, name, isPrivate} = card;
  const canWritePassNote = card.stage === 'passed' && !isPrivate && !card.hasPassNote;

  async function deleteAndLeave(): Promise<void> {
    await deleteApplication({applicationId}).unwrap();
    showToast(t('menu.deleted', {name}));
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon="ellipsis" label={t('common:actions.moreActions')} onPress={sheet.onOpen} />
      <ActionSheet
        {...sheet}
        title={name}
        actions={[
          isPrivate && {
            icon: 'pencil',
            title: t('menu.edit'),
            onPress: () => navigation.navigate('DealForm', {applicationId}),
          },
          isPrivate && {
            icon: 'user-round-plus',
            title: t('menu.inviteFounder'),
            onPress: () => navigation.navigate('InviteFounder', {applicationId}),
          },
          canWritePassNote && {
            icon: 'mail',
            title: t('menu.passNote'),
            onPress: () => navigation.navigate('PassNote', {applicationId}),
          },
          {
            icon: 'file-plus',
            title: t('documents.request'),
            onPress: () => openFounderRoute('DocumentRequestForm'),
          },
          {
            icon: 'calendar-clock',
            title: t('menu.proposeTimes'),
            onPress: () => openFounderRoute('ProposeTimes'),
          },
          {
            icon: 'mic',
            title: t('menu.record'),
            onPress: () => navigation.navigate('Recorder', {applicationId}),
          },
          canDelete && {
            icon: 'trash-2',
            title: t('menu.delete'),
            isDestructive: true,
            onPress: () =>
              confirmRemoval({
                title: t('menu.deleteTitle', {name}),
                message: t(isPrivate ? 'menu.deletePrivateMessage' : 'menu.deleteMessage'),
                confirmLabel: t('common:actions.delete'),
                onConfirm: deleteAndLeave,
              }),
          },
        ]}
      />
    </>
  );
}
