import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {PitchApplication} from '@core/api/generated';
import {Icon, ListRow, Logo, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

interface FundCheckboxProps {
  application: PitchApplication;
  subtitle: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function FundCheckbox({
  application,
  subtitle,
  isChecked,
  onToggle,
}: FundCheckboxProps): ReactElement {
  const {tw} = useTheme();
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <ListRow
        title={application.fundName}
        subtitle={subtitle}
        leading={<Logo name={application.fundName} url={application.fundLogoUrl} />}
        trailing={
          <View
            style={[
              tw`size-6 items-center justify-center rounded-lg`,
              isChecked ? tw`bg-primary-fill` : tw`border-2 border-secondary`,
            ]}>
            {isChecked && <Icon name="check" size={16} color="onFill" />}
          </View>
        }
      />
    </Touchable>
  );
}
