import clamp from 'lodash-es/clamp';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, View} from 'react-native';

import type {FileLink, MessageImage} from '@core/api/generated';
import {useFileActions} from '@core/uploads/useFileActions';
import {AppText, Icon, IconTile, Touchable} from '@shared/components';
import {useMediaUrl} from '@shared/hooks/useMediaUrl';
import {useTheme} from '@shared/hooks/useTheme';
import {describeFile} from '@shared/utils/files';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 3;

interface AttachmentButtonProps {
  file: FileLink;
  isSent: boolean;
  children: ReactNode;
}

/** Downloads a sent `file` and opens it in the system viewer. */
export function AttachmentButton({file, isSent, children}: AttachmentButtonProps): ReactElement {
  const {t} = useTranslation('chats');
  const {colors, tw} = useTheme();
  const {openFile} = useFileActions();
  // An id, because the list recycles this component for other files.
  const [openingFileId, setOpeningFileId] = useState<string>();
  const isOpening = openingFileId === file.id;

  async function openAttachment(): Promise<void> {
    setOpeningFileId(file.id);
    await openFile(file);
    setOpeningFileId(undefined);
  }

  if (!isSent) {
    return <>{children}</>;
  }
  return (
    <Touchable
      aria-label={t('openFile', {name: file.name})}
      aria-busy={isOpening}
      onPress={isOpening ? undefined : openAttachment}>
      {children}
      {isOpening && (
        <ActivityIndicator color={colors.onFill} style={tw`absolute inset-0 bg-scrim`} />
      )}
    </Touchable>
  );
}

interface ImageContentProps {
  image: MessageImage;
  onError: () => void;
}

export function ImageContent({image, onError}: ImageContentProps): ReactElement {
  const {tw} = useTheme();
  const resolveMediaUrl = useMediaUrl();
  const aspectRatio = clamp(image.aspectRatio, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  return (
    <Image
      source={{uri: resolveMediaUrl(image.url)}}
      onError={onError}
      style={[tw`m-0.75 w-60 rounded-[15px] bg-muted`, {aspectRatio}]}
    />
  );
}

interface FileContentProps {
  file: FileLink;
  isOwn: boolean;
  isSent: boolean;
}

export function FileContent({file, isOwn, isSent}: FileContentProps): ReactElement {
  const {tw} = useTheme();
  const color = isOwn ? 'onFill' : 'text';
  const isPdf = file.contentType === 'application/pdf';
  return (
    <View style={tw`min-w-60 flex-row items-center gap-3 py-2.5 pl-3 pr-3.5`}>
      <IconTile icon={isPdf ? 'file-text' : 'file'} tone={isPdf ? 'danger' : 'primary'} />
      <View style={tw`shrink grow`}>
        <AppText weight="semibold" color={color} numberOfLines={2}>
          {file.name}
        </AppText>
        <AppText variant="caption" color={isOwn ? 'onFill' : 'secondary'}>
          {describeFile(file)}
        </AppText>
      </View>
      {isSent && <Icon name="download" color={color} />}
    </View>
  );
}
