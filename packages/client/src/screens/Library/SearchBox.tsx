/** The search field, with a cross that empties it. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Fill, Icon, IconButton, TextField } from '../../components';
import { SPACE, TARGET } from '../../theme';
import { choose, useChoices } from './filterState';

const MAX_QUERY_LENGTH = 100;

export function SearchBox(): ReactElement {
  const { t } = useTranslation();
  const query = useChoices((choices) => choices.query);
  return (
    <Fill style={styles.box}>
      <TextField
        testID='library-search'
        role='searchbox'
        label={t('library.filter.search')}
        isLabelHidden
        placeholder={t('library.filter.search')}
        value={query}
        onChangeText={(text) => choose({ query: text })}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize='none'
        autoComplete='off'
        autoCorrect={false}
        enterKeyHint='search'
        style={styles.input}
      />
      <View style={styles.lens}>
        <Icon name='search' size={20} tone='muted' />
      </View>
      {query !== '' && (
        <IconButton
          testID='clear-search'
          icon='close'
          size={18}
          tone='muted'
          label={t('library.filter.clearSearch')}
          onPress={() => choose({ query: '' })}
          style={styles.cross}
        />
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingHorizontal: TARGET - 2 },
  lens: { position: 'absolute', left: SPACE.md + 2, pointerEvents: 'none' },
  cross: { position: 'absolute', right: 0 }
});
