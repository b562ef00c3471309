import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MemberUpdate, Role} from '@core/api/generated';
import {RowGroup} from '@shared/components';

import {RadioRow} from './RadioRow';

const MEMBER_ROLES = ['manager', 'director', 'admin'] as const;

interface RolePickerProps {
  value: Role;
  disabled?: boolean;
  onChange: (role: MemberUpdate['role']) => void;
}

export function RolePicker({value, disabled, onChange}: RolePickerProps): ReactElement {
  const {t} = useTranslation(['team', 'common']);
  return (
    <RowGroup>
      {MEMBER_ROLES.map(role => (
        <RadioRow
          key={role}
          title={t(`common:roles.${role}`)}
          subtitle={t(`roleDescriptions.${role}`)}
          isSelected={role === value}
          disabled={disabled}
          onPress={() => onChange(role)}
        />
      ))}
    </RowGroup>
  );
}
