import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
// Inside a sheet on Android, the sheet's pan gesture takes the drag from React Native's ScrollView.
import {ScrollView} from 'react-native-gesture-handler';

import {useDraft} from '@core/drafts/useDraft';
import {getCommentDraftKey} from '@core/offlineQueue/operations/commentOperations';
import {enqueueOperation} from '@core/offlineQueue/queueThunks';
import {useCurrentMembers} from '@core/session/useCurrentMembers';
import {useCurrentUser} from '@core/session/useCurrentUser';
import {useAppDispatch} from '@core/store/hooks';
import {Chip, FormError, IconButton} from '@shared/components';
import {ComposerInput} from '@shared/components/ComposerInput';
import {useTheme} from '@shared/hooks/useTheme';
import {createId} from '@shared/utils/ids';

import {completeMention, suggestMembers} from '../services/mentions';
import {getLengthError} from '../services/textLength';

interface CommentComposerProps {
  applicationId: string;
  onSent?: () => void;
}

export function CommentComposer({applicationId, onSent}: CommentComposerProps): ReactElement {
  const {t} = useTranslation('applications');
  const {tw} = useTheme();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const members = useCurrentMembers();
  const [text, setText] = useDraft(getCommentDraftKey(applicationId));
  const colleagues = members.filter(({id}) => id !== user.id);
  const suggestions = suggestMembers(text, colleagues);
  const lengthError = getLengthError(text);

  function sendComment(): void {
    const payload = {id: createId(), applicationId, text: text.trim()};
    dispatch(enqueueOperation({kind: 'createComment', payload}));
    setText('');
    onSent?.();
  }

  return (
    <View style={tw`gap-1.5`}>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={tw`gap-2 py-1`}>
          {suggestions.map(({id, name}) => (
            <Chip
              key={id}
              icon="at-sign"
              label={name}
              aria-label={t('comments.mention', {name})}
              onPress={() => setText(completeMention(text, name))}
            />
          ))}
        </ScrollView>
      )}
      <FormError message={lengthError} />
      <View style={tw`flex-row items-end gap-2`}>
        <ComposerInput label={t('comments.label')} value={text} onChangeText={setText} />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('comments.send')}
          disabled={text.trim() === '' || lengthError !== undefined}
          onPress={sendComment}
        />
      </View>
    </View>
  );
}
