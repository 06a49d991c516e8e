import type { Both } from '@noonwatt/core/comparison';
import type { Comparison } from '@noonwatt/core/contract';
import type { Period } from '@noonwatt/core/time';
import { type ReactNode, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useAppNavigation, useTheme } from '../../hooks';
import { AnswerHero } from './AnswerHero';
import { OverlayCard } from './overlay/OverlayCard';
import { BillSection } from './sections/BillSection';
import { PartsSection } from './sections/PartsSection';
import { SourcesSection } from './sections/SourcesSection';
import { TimingSection } from './sections/TimingSection';
import { TotalsSection } from './sections/TotalsSection';
import { subjectOf } from './subjects';

interface Props {
  comparison: Comparison;
  subjectKey: string | undefined;
  onSubjectChange: (key: string) => void;
  scrollTo: (y: number) => void;
}

/** The answer, then the picture, then the detail. */
export function Findings({
  comparison,
  subjectKey,
  onSubjectChange,
  scrollTo,
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const theme = useTheme();
  const overlayTop = useRef(0);
  const subject = useMemo(
    () => subjectOf(comparison, subjectKey, theme),
    [comparison, subjectKey, theme],
  );

  const open = (periods: Both<Period>): void =>
    navigation.push('Compare', { ...periods, subject: subject.key });

  function overlay(key: string): void {
    onSubjectChange(key);
    scrollTo(overlayTop.current);
  }

  return (
    <>
      <AnswerHero comparison={comparison} />
      <View
        onLayout={event => (overlayTop.current = event.nativeEvent.layout.y)}
      >
        <OverlayCard
          comparison={comparison}
          subject={subject}
          onSubjectChange={onSubjectChange}
          onOpen={open}
        />
      </View>
      <TotalsSection comparison={comparison} onOverlay={overlay} />
      {comparison.basis && (
        <>
          <PartsSection comparison={comparison} onOverlay={overlay} />
          <SourcesSection comparison={comparison} />
          <TimingSection
            comparison={comparison}
            basis={comparison.basis}
            onOpen={open}
          />
          <BillSection comparison={comparison} />
        </>
      )}
    </>
  );
}
