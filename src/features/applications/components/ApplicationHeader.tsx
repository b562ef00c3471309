import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ApplicationCard} from '@core/api/generated';
import {describeCompany} from '@core/applications/cardText';
import {useOpenUrl} from '@core/toasts/useOpenUrl';
import {AppText, Logo, Touchable} from '@shared/components';
import {MAX_FONT_SCALE} from '@shared/constants/theme.config';
import {useTheme} from '@shared/hooks/useTheme';

import {formatWebAddress} from '../services/webAddress';
import {LeadPicker} from './LeadPicker';
import {StagePicker} from './StagePicker';

const MAX_TITLE_NAME_LENGTH = 18;
const MAX_HEADING_NAME_LENGTH = 40;
/** Extends the 18-point link to a 44-point target. */
const LINK_HIT_SLOP = 13;

function getNameVariant({length}: string): 'title' | 'heading' | 'subheading' {
  if (length <= MAX_TITLE_NAME_LENGTH) {
    return 'title';
  }
  return length <= MAX_HEADING_NAME_LENGTH ? 'heading' : 'subheading';
}

interface ApplicationHeaderProps {
  card: ApplicationCard;
  website?: string | null;
}

export function ApplicationHeader({card, website}: ApplicationHeaderProps): ReactElement {
  const {tw} = useTheme();
  const openUrl = useOpenUrl();
  const nameVariant = getNameVariant(card.name);
  const company = describeCompany(card);
  return (
    <>
      <View style={tw`flex-row items-center gap-3.5`}>
        <Logo name={card.name} url={card.logoUrl} size={60} />
        <View style={tw`flex-1`}>
          <AppText
            role="heading"
            variant={nameVariant}
            weight="bold"
            maxFontSizeMultiplier={nameVariant === 'title' ? 1 : MAX_FONT_SCALE}>
            {card.name}
          </AppText>
          <View style={tw`flex-row flex-wrap gap-x-2`}>
            {company ? (
              <AppText variant="caption" color="secondary">
                {company}
              </AppText>
            ) : null}
            {website ? (
              <Touchable
                role="link"
                hitSlop={LINK_HIT_SLOP}
                onPress={() => openUrl(website)}
                style={tw`max-w-full`}>
                <AppText variant="caption" color="primary" numberOfLines={1}>
                  {formatWebAddress(website)}
                </AppText>
              </Touchable>
            ) : null}
          </View>
        </View>
      </View>
      <View style={tw`flex-row gap-2.5`}>
        <StagePicker card={card} />
        <LeadPicker card={card} />
      </View>
    </>
  );
}
