/** What lies over the stage while nothing is judged: Start, the count-in, or the pause. */
import { useNavigation } from '@react-navigation/native';
import { useSelector } from '@xstate/react';
import { COUNT_IN_BEATS } from 'logic';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, useTheme } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { StageText } from '../controls/StageText';
import { Row } from '../Row';
import { Text } from '../Text';
import { beatsToGo } from './runMachine';
import type { Run } from './useRun';

function Count({ run }: { run: Run }): ReactNode {
  const { colors } = useTheme();
  const count = useSelector(run.actor, ({ context }) =>
    Math.min(COUNT_IN_BEATS, beatsToGo(context))
  );
  return (
    <View style={[styles.count, { backgroundColor: colors.scrim }]}>
      <StageText testID='run-count' variant='hero'>
        {count}
      </StageText>
    </View>
  );
}

function Panel({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView style={[styles.panel, { backgroundColor: colors.screen }]}>
      <Card style={styles.card}>{children}</Card>
    </ScrollView>
  );
}

function Paused({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Panel>
      <Text role='heading' variant='heading'>
        {t('arcade.run.paused')}
      </Text>
      <Button
        testID='run-resume'
        icon='play'
        label={t('arcade.run.resume')}
        onPress={run.resume}
      />
      <Row>
        <Button
          testID='run-restart'
          kind='secondary'
          isCompact
          label={t('arcade.run.restart')}
          onPress={run.start}
          style={styles.half}
        />
        <Button
          testID='run-quit'
          kind='secondary'
          isCompact
          label={t('arcade.run.quit')}
          onPress={() => navigation.goBack()}
          style={styles.half}
        />
      </Row>
    </Panel>
  );
}

export function RunPrompt(props: { run: Run; intro: string }): ReactNode {
  const { run, intro } = props;
  const { t } = useTranslation();
  const phase = useSelector(run.actor, ({ value }) =>
    typeof value === 'string' ? value : value.running
  );
  if (phase === 'countIn') return <Count run={run} />;
  if (phase === 'paused') return <Paused run={run} />;
  if (phase !== 'ready') return null;
  return (
    <Panel>
      <Text>{intro}</Text>
      <Button
        testID='run-start'
        icon='play'
        label={t('arcade.run.start')}
        onPress={run.start}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  card: { gap: SPACE.md, marginBottom: SPACE.sm },
  half: { flex: 1 },
  count: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.panel,
    pointerEvents: 'none'
  }
});
