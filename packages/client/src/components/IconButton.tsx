/** A button that is only an icon, so its spoken label is required. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconProps } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

export interface IconButtonProps
  extends
    Omit<TappableProps, 'children'>,
    Pick<IconProps, 'tone' | 'size' | 'isFilled'> {
  icon: IconProps['name'];
  label: string;
}

export function IconButton({
  icon,
  label,
  tone = 'link',
  size,
  isFilled,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Tappable {...rest} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} tone={tone} size={size} isFilled={isFilled} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' }
});
