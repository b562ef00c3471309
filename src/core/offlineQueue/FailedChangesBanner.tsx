import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useConfirmedRemoval} from '@core/toasts/useConfirmedRemoval';
import {AppText, Button, Card, NoticeBar, Sheet, Touchable} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';

import {useAppDispatch, useAppSelector} from '../store/hooks';
import {getDefinition} from './operations';
import {operationRetried, type QueuedOperation} from './queueSlice';
import {dropOperation} from './queueThunks';
import {selectOperations} from './selectors';

interface FailedChangeProps {
  operation: QueuedOperation;
}

function FailedChange({operation}: FailedChangeProps): ReactElement {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const dispatch = useAppDispatch();
  const confirmRemoval = useConfirmedRemoval();
  const description = getDefinition(operation).describeChange(operation.payload);

  function discardChange(): Promise<void> {
    return confirmRemoval({
      title: t('unsent.discardTitle'),
      message: description,
      confirmLabel: t('actions.discard'),
      onConfirm: () => dispatch(dropOperation(operation)),
    });
  }

  return (
    <Card style={tw`gap-3`}>
      <AppText weight="medium" numberOfLines={3}>
        {description}
      </AppText>
      <View style={tw`flex-row gap-2`}>
        <Button
          isCompact
          variant="danger"
          label={t('actions.discard')}
          onPress={discardChange}
          style={tw`flex-1`}
        />
        <Button
          isCompact
          label={t('actions.retry')}
          onPress={() => dispatch(operationRetried(operation.id))}
          style={tw`flex-1`}
        />
      </View>
    </Card>
  );
}

interface FailedChangesNoticeProps {
  failedOperations: QueuedOperation[];
}

function FailedChangesNotice({failedOperations}: FailedChangesNoticeProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();

  return (
    <>
      <Touchable hitSlop={4} onPress={sheet.onOpen}>
        <NoticeBar icon="circle-alert" tone="danger">
          {t('unsent.banner', {count: failedOperations.length})}
          <AppText variant="caption" weight="semibold" color="danger">
            {' '}
            {t('unsent.review')}
          </AppText>
        </NoticeBar>
      </Touchable>
      <Sheet {...sheet} title={t('unsent.title')}>
        {failedOperations.map(operation => (
          <FailedChange key={operation.id} operation={operation} />
        ))}
      </Sheet>
    </>
  );
}

/** Unmounts the notice with the last failure, so that the next one does not reopen its sheet. */
export function FailedChangesBanner(): ReactElement | null {
  const failedOperations = useAppSelector(selectOperations).filter(({hasFailed}) => hasFailed);
  return failedOperations.length > 0 ? (
    <FailedChangesNotice failedOperations={failedOperations} />
  ) : null;
}
