/** Finds the latency offset. Nothing flashes with the click, since the eye would lead the ear. */
import { LATENCY_TAPS } from 'logic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, Fill, Page, Row, Text } from '../../components';
import { BackButton } from '../../components/BackButton';
import { StageButton } from '../../components/StageButton';
import { latencyOffsetMs } from '../../data/latency';
import { SPACE } from '../../theme';
import { useTapAlong } from './useTapAlong';

export function LatencyScreen(): ReactElement {
  const { t } = useTranslation();
  const { phase, tapCount, start, tap, stop, reset } = useTapAlong();
  const offsetMs = latencyOffsetMs.useValue();
  const isTapping = phase === 'tapping';

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <Row style={styles.bar}>
        <BackButton />
        <Fill>
          <Text role='heading' variant='title'>
            {t('arcade.latency.title')}
          </Text>
        </Fill>
      </Row>
      <Page>
        <Text testID='latency-status' aria-live='polite'>
          {t(`arcade.latency.phase.${phase}`)}
        </Text>
        {/* It stays in place, so that a tap too many lands on no button. */}
        <StageButton
          testID='latency-pad'
          label={t('arcade.latency.pad')}
          isSelected={isTapping || undefined}
          onPress={tap}
          style={styles.pad}>
          <Text
            testID='latency-value'
            variant='hero'
            tone={isTapping ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={1}>
            {isTapping
              ? t('arcade.latency.taps', { tapCount, total: LATENCY_TAPS })
              : t('arcade.latency.value', { offsetMs })}
          </Text>
          {isTapping && <Text tone='onAccent'>{t('arcade.latency.pad')}</Text>}
        </StageButton>
        <Button
          testID='latency-start'
          kind={isTapping || phase === 'saved' ? 'secondary' : 'primary'}
          label={t(isTapping ? 'common.cancel' : 'arcade.latency.start')}
          onPress={isTapping ? stop : start}
        />
        <Button
          testID='latency-reset'
          kind='link'
          isCompact
          label={t('arcade.latency.reset')}
          disabled={isTapping || offsetMs === 0}
          onPress={reset}
        />
      </Page>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { gap: 0, marginTop: SPACE.sm },
  pad: { flexGrow: 1, paddingVertical: SPACE.lg }
});
