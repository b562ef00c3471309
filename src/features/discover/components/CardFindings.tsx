import {useState, type ReactElement} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';

import type {ApplicationCard} from '@core/api/generated';
import {FindingList} from '@shared/components/FindingList';
import {TEXT_VARIANTS} from '@shared/constants/theme.config';
import {useFontScale} from '@shared/hooks/useFontScale';
import {useTheme} from '@shared/hooks/useTheme';

const DEFAULT_ROW_COUNT = 3;
const ROW_GAP = 8;

type CardFindingsProps = Pick<ApplicationCard, 'strengths' | 'risks'>;

/** As many strengths and risks as fit the card's remaining height; risks get up to half the rows. */
export function CardFindings({strengths, risks}: CardFindingsProps): ReactElement {
  const {tw} = useTheme();
  const rowHeight = TEXT_VARIANTS.caption.lineHeight * useFontScale() + ROW_GAP;
  const [rowCount, setRowCount] = useState(DEFAULT_ROW_COUNT);
  const reservedRiskCount = Math.min(risks.length, Math.floor(rowCount / 2));
  const shownStrengths = strengths.slice(0, rowCount - reservedRiskCount);
  const shownRisks = risks.slice(0, rowCount - shownStrengths.length);

  function fitRows({nativeEvent}: LayoutChangeEvent): void {
    setRowCount(Math.max(Math.floor((nativeEvent.layout.height - ROW_GAP) / rowHeight), 0));
  }

  return (
    <View onLayout={fitRows} style={tw`flex-1 justify-center overflow-hidden`}>
      <FindingList strengths={shownStrengths} risks={shownRisks} numberOfLines={1} />
    </View>
  );
}
