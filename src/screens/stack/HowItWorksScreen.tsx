import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { TourPage } from '../../components/guide/TourPage';
import { TOUR_STEPS } from '../../components/guide/tourSteps';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { SegmentedProgress } from '../../components/ui/SegmentedProgress';
import { StackHeader } from '../../components/ui/StackHeader';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import type { StackScreenProps } from '../../navigation/routes';
import { commonStyles } from '../../theme/commonStyles';

const STEP_WEIGHTS = TOUR_STEPS.map(() => 1);

export function HowItWorksScreen({ navigation }: StackScreenProps<'HowItWorks'>): ReactElement {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReduceMotion();
  const pagerRef = useRef<ComponentRef<typeof ScrollView>>(null);
  // Follows the scroll offset, so a swipe and the buttons cannot disagree.
  const [stepIndex, setStepIndex] = useState(0);
  const step = TOUR_STEPS[stepIndex];
  const isLastStep = stepIndex === TOUR_STEPS.length - 1;
  useAnnouncement(`Step ${stepIndex + 1} of ${TOUR_STEPS.length}: ${step?.title}`);

  function scrollToStep(index: number): void {
    pagerRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  const footer = (
    <View style={commonStyles.stack}>
      <SegmentedProgress weights={STEP_WEIGHTS} position={stepIndex + 1} color="accentText" />
      <View style={commonStyles.columns}>
        {stepIndex > 0 && (
          <Button
            label="Previous"
            variant="secondary"
            onPress={() => scrollToStep(stepIndex - 1)}
            style={commonStyles.fill}
          />
        )}
        <Button
          label={isLastStep ? 'Done' : 'Next'}
          onPress={() => (isLastStep ? navigation.goBack() : scrollToStep(stepIndex + 1))}
          style={commonStyles.fill}
        />
      </View>
    </View>
  );

  return (
    <Screen
      header={<StackHeader title="How Floodlit works" />}
      footer={footer}
      glowColor={step?.color}
      isScrollable={false}
    >
      <ScrollView
        ref={pagerRef}
        testID="tour-pager"
        horizontal
        pagingEnabled
        bounces={false}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setStepIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {TOUR_STEPS.map((tourStep, index) => (
          <TourPage key={tourStep.title} step={tourStep} isCurrent={index === stepIndex} />
        ))}
      </ScrollView>
    </Screen>
  );
}
