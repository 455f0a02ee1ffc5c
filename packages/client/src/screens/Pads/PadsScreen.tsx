/** The instrument: two scenes of twelve pads, with pitch, filter and mix. */
import type { ReactElement } from 'react';

import { Fill, useSize } from '../../components';
import { OpenPreset } from '../../components/OpenPreset';
import type { ScreenProps } from '../../navigation/routes';
import { Deck } from './Deck';
import { padsLayout } from './layout';
import { keptEffects } from './tuning';

export function PadsScreen({ route }: ScreenProps<'Pads'>): ReactElement {
  const [size, handleLayout] = useSize();
  return (
    <Fill onLayout={handleLayout}>
      <OpenPreset {...route.params} effectsOf={keptEffects}>
        {(instrument) =>
          size && <Deck instrument={instrument} layout={padsLayout(size)} />
        }
      </OpenPreset>
    </Fill>
  );
}
