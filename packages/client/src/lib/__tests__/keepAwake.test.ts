import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import { keepAwake } from '../keepAwake';

it('lets the screen sleep only once its last holder has let go', () => {
  const [pads, upload] = [keepAwake(), keepAwake()];
  pads();
  pads();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  upload();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
