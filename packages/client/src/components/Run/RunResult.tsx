/** How a run went, above the buttons that lead on. */
import { type Score, STAR_PERCENTS } from 'logic';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';
import { Page } from '../Page';
import { Text } from '../Text';
import { Stars } from './Stars';

export interface RunResultProps {
  score: Score;
  /** In place of the verdict that goes with the stars. */
  title?: string;
  /** In place of what the next star takes. */
  note?: string;
  children: ReactNode;
}

const VERDICTS = ['none', 'one', 'two', 'three'] as const;

export function RunResult(props: RunResultProps): ReactElement {
  const { t } = useTranslation();
  const { notes, hits, strays, percent, stars } = props.score;
  const nextPercent = STAR_PERCENTS[stars];
  const {
    title = t(`arcade.result.verdict.${VERDICTS[stars] ?? 'three'}`),
    note = nextPercent && t('arcade.result.nextStar', { percent: nextPercent })
  } = props;

  return (
    <Page testID='run-result'>
      <View aria-live='polite' style={styles.score}>
        <Text role='heading' variant='page' isCentered>
          {title}
        </Text>
        <Stars testID='run-stars' count={stars} size={56} />
        <Text testID='run-percent' variant='hero'>
          {t('arcade.percent', { percent })}
        </Text>
        <Text tone='muted' isCentered>
          {t('arcade.result.counts', { hits, notes, count: strays })}
        </Text>
        {note !== undefined && <Text isCentered>{note}</Text>}
      </View>
      {props.children}
    </Page>
  );
}

const styles = StyleSheet.create({
  score: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.lg
  }
});
