import {skipToken} from '@reduxjs/toolkit/query';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetApplicationQuery, type ApplicationCard} from '@core/api/generated';
import {ApplicationPickerSheet} from '@core/applications/ApplicationPickerSheet';
import {Hint} from '@core/hints/Hint';
import {AppText, IconTile, Logo, Touchable} from '@shared/components';
import {useDisclosure} from '@shared/hooks/useDisclosure';
import {useTheme} from '@shared/hooks/useTheme';

const LOGO_SIZE = 28;

interface ApplicationLinkChipProps {
  applicationId: string | null;
  onChange: (applicationId: string | null) => void;
}

export function ApplicationLinkChip({
  applicationId,
  onChange,
}: ApplicationLinkChipProps): ReactElement {
  const {t} = useTranslation('meetings');
  const {tw} = useTheme();
  const picker = useDisclosure();
  const [pickedCard, setPickedCard] = useState<ApplicationCard | null>(null);
  const {currentData} = useGetApplicationQuery(applicationId ? {applicationId} : skipToken);
  const card = currentData ?? pickedCard;

  function selectCard(nextCard: ApplicationCard | null): void {
    setPickedCard(nextCard);
    onChange(nextCard?.id ?? null);
  }

  return (
    <Hint
      id="linkRecording"
      title={t('hints.linkRecording.title')}
      body={t('hints.linkRecording.body')}
      style={tw`max-w-full`}>
      <Touchable
        onPress={picker.onOpen}
        style={tw`min-h-11 flex-row items-center gap-2 rounded-full border border-border bg-surface pl-2.5 pr-4`}>
        {card ? (
          <Logo name={card.name} url={card.logoUrl} size={LOGO_SIZE} />
        ) : (
          <IconTile icon="link" size={LOGO_SIZE} />
        )}
        <AppText weight="medium" numberOfLines={1} style={tw`shrink`}>
          {card?.name ??
            t(applicationId ? 'recorder.linkedApplication' : 'recorder.linkApplication')}
        </AppText>
      </Touchable>
      <ApplicationPickerSheet {...picker} selectedId={applicationId} onSelect={selectCard} />
    </Hint>
  );
}
