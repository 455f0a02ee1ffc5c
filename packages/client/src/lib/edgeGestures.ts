/**
 * Keeps the system's edge swipes off a screen of pads. Only iOS needs a call:
 * Android does it through the screen option `navigationBarHidden`, and a
 * browser has no such swipes.
 */

export function deferEdgeGestures(_isPlayingScreen: boolean): void {}
