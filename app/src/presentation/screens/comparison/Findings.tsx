import type { Both } from '@noonwatt/core/comparison';
import type { Comparison } from '@noonwatt/core/contract';
import type { Period } from '@noonwatt/core/time';
import { type ReactNode, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useAppNavigation, useTheme } from '../../hooks';
import { AnswerHero } from './AnswerHero';
import { DimmedWhile } from './DimmedWhile';
import { OverlayCard } from './overlay/OverlayCard';
import { BillSection } from './sections/BillSection';
import { PartsSection } from './sections/PartsSection';
import { SourcesSection } from './sections/SourcesSection';
import { TimingSection } from './sections/TimingSection';
import { TotalsSection } from './sections/TotalsSection';
import { subjectOf } from './subjects';

interface Props {
  comparison: Comparison;
  /** Other periods were chosen, and their comparison is on its way. */
  isSuperseded: boolean;
  subjectKey: string | undefined;
  onSubjectChange: (key: string) => void;
  scrollTo: (y: number) => void;
}

/** The answer, then the picture, then the detail. */
export function Findings({
  comparison,
  isSuperseded,
  subjectKey,
  onSubjectChange,
  scrollTo,
}: Props): ReactNode {
  const navigation = useAppNavigation();
  const theme = useTheme();
  const top = useRef(0);
  const answerHeight = useRef(0);
  const subject = useMemo(
    () => subjectOf(comparison, subjectKey, theme),
    [comparison, subjectKey, theme],
  );

  const open = (periods: Both<Period>): void =>
    navigation.push('Compare', { ...periods, subject: subject.key });

  function overlay(key: string): void {
    onSubjectChange(key);
    scrollTo(top.current + answerHeight.current);
  }

  return (
    <DimmedWhile
      isLoading={isSuperseded}
      gap="md"
      onLayout={event => (top.current = event.nativeEvent.layout.y)}
    >
      <View
        onLayout={event =>
          (answerHeight.current = event.nativeEvent.layout.height)
        }
      >
        <AnswerHero comparison={comparison} />
      </View>
      <OverlayCard
        comparison={comparison}
        subject={subject}
        onSubjectChange={onSubjectChange}
        onOpen={open}
      />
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
    </DimmedWhile>
  );
}
