import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useFund} from '@core/session/useFund';
import {Avatar, RowGroup, SectionHeader} from '@shared/components';

import {RadioRow} from './RadioRow';

interface SuccessorPickerProps {
  leavingMemberId: string;
  successorId: string | null;
  onChange: (successorId: string | null) => void;
}

export function SuccessorPicker({
  leavingMemberId,
  successorId,
  onChange,
}: SuccessorPickerProps): ReactElement {
  const {t} = useTranslation('team');
  const candidates = useFund()?.members.filter(
    ({id, status}) => status === 'active' && id !== leavingMemberId,
  );
  return (
    <>
      <SectionHeader title={t('successor.title')} />
      <RowGroup>
        {candidates?.map(member => (
          <RadioRow
            key={member.id}
            leading={<Avatar person={member} size={36} />}
            title={member.name}
            isSelected={member.id === successorId}
            onPress={() => onChange(member.id)}
          />
        ))}
        <RadioRow
          icon="user-x"
          tone="neutral"
          title={t('successor.nobody')}
          isSelected={successorId === null}
          onPress={() => onChange(null)}
        />
      </RowGroup>
    </>
  );
}
