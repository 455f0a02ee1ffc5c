/** Buttons that share a line, or stack where their labels need the room. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps, Row } from '../../components';

export function ButtonRow({
  buttons
}: {
  buttons: ButtonProps[];
}): ReactElement {
  return (
    <Row style={styles.row}>
      {buttons.map((button) => (
        <Button
          key={button.label}
          kind='secondary'
          isCompact
          style={styles.button}
          {...button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '45%' }
});
