import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useUpdatePhotoMutation} from '@core/api/generated';
import {Hint} from '@core/hints/Hint';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useToast} from '@core/toasts/useToast';
import {useFileActions} from '@core/uploads/useFileActions';
import {useFileUpload} from '@core/uploads/useFileUpload';
import {Avatar, Button} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

export function PhotoEditor(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {tw} = useTheme();
  const user = useCurrentUser();
  const {showError} = useToast();
  const {pickImage} = useFileActions();
  const {progress, uploadFile} = useFileUpload('image');
  const [updatePhoto, {isLoading}] = useUpdatePhotoMutation();

  async function replacePhoto(): Promise<void> {
    const file = await pickImage();
    const uploadId = file && (await uploadFile(file));
    if (uploadId) {
      await updatePhoto({photoUpdate: {uploadId}}).unwrap();
    }
  }

  return (
    <View style={tw`items-center gap-3 py-2`}>
      <Avatar person={user} size={96} />
      <Hint
        id="profile"
        title={t('hints.profile.title')}
        body={t('hints.profile.body')}
        style={tw`flex-row gap-2`}>
        <Button
          isCompact
          variant="tinted"
          icon="camera"
          label={t(user.photoUrl ? 'profile.changePhoto' : 'profile.addPhoto')}
          isLoading={progress !== null || isLoading}
          onPress={() => replacePhoto().catch(showError)}
        />
        {user.photoUrl !== null && (
          <Button
            isCompact
            variant="danger"
            label={t('common:actions.remove')}
            onPress={() =>
              updatePhoto({photoUpdate: {uploadId: null}})
                .unwrap()
                .catch(showError)
            }
          />
        )}
      </Hint>
    </View>
  );
}
