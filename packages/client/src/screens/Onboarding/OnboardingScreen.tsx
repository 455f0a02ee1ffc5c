/** Three swipe cards, then Start. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Fill, Row, useSize } from '../../components';
import { reportError } from '../../lib/crashReports';
import type { ScreenProps } from '../../navigation/routes';
import { RADIUS, READING_WIDTH, SPACE, useTheme } from '../../theme';
import { CARDS } from './cards';
import { onboardingSeen } from './seen';
import { usePager } from './usePager';
import { WelcomePage } from './WelcomePage';

function Dots({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('onboarding.place', {
    place: index + 1,
    total: CARDS.length
  });
  return (
    <Row accessible role='img' aria-label={label} style={styles.dots}>
      {CARDS.map(({ name }, place) => (
        <View
          key={name}
          style={[
            styles.dot,
            { backgroundColor: place === index ? colors.link : colors.border },
            place === index && styles.currentDot
          ]}
        />
      ))}
    </Row>
  );
}

export function OnboardingScreen({
  navigation
}: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [size, handleLayout] = useSize();
  const { index, showNext, scrollProps } = usePager(size?.width ?? 0);
  const step = index >= CARDS.length - 1 ? 'start' : 'next';

  const start = (): void => {
    navigation.replace('Tabs');
    try {
      onboardingSeen.write(true);
    } catch (error) {
      reportError(error);
    }
  };

  return (
    <Fill style={{ paddingTop: top, paddingBottom: bottom }}>
      <Fill onLayout={handleLayout}>
        <ScrollView testID='onboarding-cards' {...scrollProps}>
          {size &&
            CARDS.map((card, place) => (
              <WelcomePage
                key={card.name}
                card={card}
                size={size}
                isShown={place === index}
              />
            ))}
        </ScrollView>
      </Fill>
      <View style={styles.footer}>
        <Dots index={index} />
        <Button
          testID={`onboarding-${step}`}
          label={t(`onboarding.${step}`)}
          onPress={step === 'start' ? start : showNext}
        />
      </View>
    </Fill>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READING_WIDTH,
    gap: SPACE.lg,
    padding: SPACE.lg
  },
  dots: { justifyContent: 'center' },
  dot: { width: SPACE.sm, height: SPACE.sm, borderRadius: RADIUS.pill },
  currentDot: { width: SPACE.xl }
});
