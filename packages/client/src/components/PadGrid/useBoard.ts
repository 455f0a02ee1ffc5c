/**
 * An instrument as the screen sees it: its lights on the UI thread, and the scene
 * in view. Lights never pass through React.
 */
import { useIsFocused } from '@react-navigation/native';
import type { Lights } from 'logic';
import { useCallback, useEffect, useMemo } from 'react';
import {
  makeMutable,
  type SharedValue,
  useFrameCallback
} from 'react-native-reanimated';
import type { SceneIndex } from 'shared';
import { createStore, type StoreApi, useStore } from 'zustand';

import type { Instrument, Unsubscribe } from '../../audio';

export interface Board {
  instrument: Instrument;
  lights: SharedValue<Lights>;
  /** `Date.now()` at each frame, but only while the clock runs. */
  nowMs: SharedValue<number>;
  /** The same lights, for the JavaScript thread. */
  lightsStore: StoreApi<Lights>;
  /** The scene that is drawn, for React and for the UI thread. */
  sceneStore: StoreApi<SceneIndex>;
  drawnScene: SharedValue<SceneIndex>;
  scene: () => SceneIndex;
  /** The very next touch plays that scene, even before it is drawn. */
  showScene: (scene: SceneIndex) => void;
}

/** At most once a frame, so that drawing never comes between the fingers of a chord. */
function followLights(
  instrument: Instrument,
  show: (lights: Lights) => void
): Unsubscribe {
  let latest = instrument.lights();
  let request: number | null = null;
  show(latest);
  const unsubscribe = instrument.on('lights', (lights) => {
    latest = lights;
    request ??= requestAnimationFrame(() => {
      request = null;
      show(latest);
    });
  });
  return () => {
    unsubscribe();
    if (request !== null) cancelAnimationFrame(request);
  };
}

/** Drawn on the next frame, for the same reason. */
function createScenes(): Pick<
  Board,
  'sceneStore' | 'drawnScene' | 'scene' | 'showScene'
> {
  let current: SceneIndex = 0;
  const sceneStore = createStore<SceneIndex>(() => current);
  const drawnScene = makeMutable<SceneIndex>(current);
  return {
    sceneStore,
    drawnScene,
    scene: () => current,
    showScene(scene) {
      if (scene === current) return;
      current = scene;
      requestAnimationFrame(() => {
        drawnScene.set(current);
        sceneStore.setState(current, true);
      });
    }
  };
}

export function useBoard(instrument: Instrument): Board {
  const isFocused = useIsFocused();
  const board = useMemo(
    (): Board => ({
      instrument,
      lights: makeMutable(instrument.lights()),
      nowMs: makeMutable(Date.now()),
      lightsStore: createStore(() => instrument.lights()),
      ...createScenes()
    }),
    [instrument]
  );

  const { nowMs } = board;
  const tick = useCallback(() => {
    'worklet';
    nowMs.set(Date.now());
  }, [nowMs]);
  const frames = useFrameCallback(tick, false);

  useEffect(() => {
    if (!isFocused) {
      frames.setActive(false);
      return;
    }
    return followLights(board.instrument, (lights) => {
      const isRunning = lights.clock !== null;
      if (isRunning !== frames.isActive) {
        board.nowMs.set(Date.now());
        frames.setActive(isRunning);
      }
      board.lights.set(lights);
      board.lightsStore.setState(lights, true);
    });
  }, [board, isFocused, frames]);

  return board;
}

export function useScene(board: Board): SceneIndex {
  return useStore(board.sceneStore);
}
