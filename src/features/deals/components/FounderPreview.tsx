import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PrivateDeal} from '@core/api/generated';
import {Hint} from '@core/hints/Hint';
import {Badge, Callout, ListRow, Logo, RowGroup, SectionHeader} from '@shared/components';

import {FactsSummary} from './FactsSummary';

interface FounderPreviewProps {
  deal: PrivateDeal;
}

/** What an invited founder will and will not see of `deal`. */
export function FounderPreview({deal}: FounderPreviewProps): ReactElement {
  const {t} = useTranslation(['deals', 'founder']);
  const {name} = deal.facts;
  return (
    <>
      <SectionHeader title={t('invite.previewTitle')} />
      <Hint
        id="inviteFounder"
        title={t('hints.inviteFounder.title')}
        body={t('hints.inviteFounder.body')}>
        <RowGroup>
          <ListRow
            title={name}
            subtitle={t('invite.score')}
            leading={<Logo name={name} url={deal.logoUrl} size={44} />}
          />
          <ListRow
            title={t('invite.status')}
            trailing={<Badge tone="primary" label={t(`founder:statuses.${deal.stage}`)} />}
          />
        </RowGroup>
      </Hint>
      <FactsSummary facts={deal.facts} />
      <Callout
        tone="neutral"
        icon="lock"
        title={t('invite.hiddenTitle')}
        message={t('invite.hidden')}
      />
    </>
  );
}
