/** One card: a picture with its words under it, or beside it on a phone on its side. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type Size, Text } from '../../components';
import { SPACE } from '../../theme';
import type { WelcomeCard } from './cards';
import { PadPicture } from './PadPicture';

const WORDS_WIDTH = 360;
const MOST_PICTURE_HEIGHT = 440;

interface WelcomePageProps {
  card: WelcomeCard;
  size: Size;
  isShown: boolean;
}

export function WelcomePage({
  card,
  size,
  isShown
}: WelcomePageProps): ReactElement {
  const { t } = useTranslation();
  const isWide = size.width > size.height * 1.5;
  const height = Math.min(
    size.height * (isWide ? 0.8 : 0.55),
    MOST_PICTURE_HEIGHT
  );
  return (
    <ScrollView
      aria-hidden={!isShown}
      style={size}
      contentContainerStyle={[styles.page, isWide && styles.wide]}>
      <PadPicture litPads={card.litPads} height={height} />
      <View style={styles.words}>
        <Text role='heading' variant='page' isCentered>
          {t(`onboarding.${card.name}.title`)}
        </Text>
        <Text tone='muted' isCentered>
          {t(`onboarding.${card.name}.text`)}
        </Text>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
    padding: SPACE.lg
  },
  wide: { flexDirection: 'row' },
  words: { flexShrink: 1, gap: SPACE.sm, maxWidth: WORDS_WIDTH }
});
