/** An interactive lesson, once the pack with its preset is at hand. */
import { packAccess } from 'logic';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState, Loading } from '../../components';
import { OpenPreset } from '../../components/OpenPreset';
import { useCatalogue, useInstalledPacks } from '../../data/packs';
import { useWallet } from '../../data/wallet';
import type { ScreenProps } from '../../navigation/routes';
import { SPACE } from '../../theme';
import { useTutorial } from '../Tutorials/useTutorial';
import { LessonRun } from './LessonRun';
import { ListButton } from './ListButton';

export function LessonScreen({
  route,
  navigation
}: ScreenProps<'Lesson'>): ReactElement {
  const { t } = useTranslation();
  const tutorial = useTutorial(route.params.tutorialId);
  const catalogue = useCatalogue();
  const installed = useInstalledPacks();
  const { unlockedPackIds } = useWallet();
  const downloaded = [...(installed?.values() ?? [])].map(({ pack }) => pack);
  const pack = [...downloaded, ...(catalogue.data ?? [])].find(
    ({ presetIds }) => tutorial && presetIds.includes(tutorial.presetId)
  );

  const withBack = (body: ReactNode): ReactElement => (
    <SafeAreaView style={styles.fill}>
      {body}
      <ListButton />
    </SafeAreaView>
  );

  if (!installed || (!pack && catalogue.isFetching)) {
    return withBack(<Loading />);
  }
  if (!tutorial || !pack) {
    return withBack(
      <EmptyState
        icon='alert'
        title={t('tutorials.lesson.noPack')}
        hint={t('tutorials.lesson.noPackHint')}
        action={{
          label: t('common.retry'),
          onPress: () => void catalogue.refetch()
        }}
      />
    );
  }
  if (packAccess(pack, installed.has(pack.id), unlockedPackIds) === 'locked') {
    return withBack(
      <EmptyState
        icon='lock'
        title={t('tutorials.lesson.locked', { name: pack.name })}
        hint={t('tutorials.lesson.lockedHint')}
        action={{
          testID: 'lesson-see-pack',
          label: t('tutorials.lesson.seePack'),
          // Left underneath, the lesson would open its preset once that is downloaded.
          onPress: () => navigation.replace('PackDetail', { packId: pack.id })
        }}
      />
    );
  }
  return (
    <OpenPreset packId={pack.id} presetId={tutorial.presetId}>
      {(instrument) => (
        <LessonRun instrument={instrument} tutorial={tutorial} />
      )}
    </OpenPreset>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, padding: SPACE.lg }
});
