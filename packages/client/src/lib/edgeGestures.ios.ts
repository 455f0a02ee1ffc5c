/**
 * Makes the system's edge swipes need a second swipe, so that a finger sliding
 * off a pad does not leave the app. EdgeDeferringViewController.swift watches
 * this setting.
 */
import { Settings } from 'react-native';

export function deferEdgeGestures(isPlayingScreen: boolean): void {
  Settings.set({ defersEdgeGestures: isPlayingScreen });
}
