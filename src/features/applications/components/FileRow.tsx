import {useState, type ReactElement, type ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';

import type {DocumentKind, FileLink} from '@core/api/generated';
import {useFileActions} from '@core/uploads/useFileActions';
import {ListRow} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';
import {describeFile} from '@shared/utils/files';
import {joinDetails} from '@shared/utils/text';

import {DOCUMENT_KIND_STYLES} from '../documents.config';

interface FileRowProps {
  file: FileLink;
  kind: DocumentKind;
  /** Follows the file's type and size. */
  details?: string;
  trailing?: ReactNode;
}

/** Opens the file in the system viewer, with a spinner while it downloads. */
export function FileRow({file, kind, details, trailing}: FileRowProps): ReactElement {
  const {colors} = useTheme();
  const {openFile} = useFileActions();
  const [isOpening, setIsOpening] = useState(false);

  async function openViewer(): Promise<void> {
    setIsOpening(true);
    await openFile(file);
    setIsOpening(false);
  }

  return (
    <ListRow
      {...DOCUMENT_KIND_STYLES[kind]}
      title={file.name}
      subtitle={joinDetails(describeFile(file), details)}
      trailing={isOpening ? <ActivityIndicator color={colors.secondary} /> : trailing}
      disabled={isOpening}
      onPress={openViewer}
    />
  );
}
