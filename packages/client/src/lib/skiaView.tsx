/** How a screen takes in a component that imports Skia. On a phone, Skia is built in. */
import { type ComponentType, lazy, Suspense } from 'react';

export function skiaView<Props extends object>(
  load: () => Promise<ComponentType<Props>>
): ComponentType<Props> {
  const View = lazy(async () => ({ default: await load() }));
  return function SkiaView(props) {
    return (
      <Suspense>
        <View {...props} />
      </Suspense>
    );
  };
}
