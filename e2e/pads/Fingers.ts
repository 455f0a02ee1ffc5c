/** Real touches, any number at once, sent as a touch screen would send them. */
import { type CDPSession, expect } from '@playwright/test';

import { inPage } from './inPage';

export interface Point {
  x: number;
  y: number;
}
/** A point, or the middle of the control with that `testID`. */
export type Place = Point | string;
export type Finger = Point & { id: number };

const MOVE_STEP_PT = 12;

export class Fingers {
  private readonly touching = new Set<Finger>();
  private nextId = 0;

  constructor(private readonly device: CDPSession) {}

  async find(place: Place): Promise<Point> {
    if (typeof place !== 'string') return place;
    const script = `[...document.querySelectorAll('[data-testid="${place}"]')]
      .map((view) => view.getBoundingClientRect().toJSON())
      .find((box) => box.width > 0)`;
    let box;
    await expect
      .poll(async () => (box = await inPage(this.device, script)), place)
      .toBeDefined();
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  }

  /** Lands a finger on each place, all in one event. */
  async down(...places: Place[]): Promise<Finger[]> {
    const points = await Promise.all(places.map((place) => this.find(place)));
    const landed = points.map((point) => ({ ...point, id: this.nextId++ }));
    for (const finger of landed) this.touching.add(finger);
    await this.send('touchStart', [...this.touching]);
    return landed;
  }

  async move(finger: Finger, dx: number, dy = 0) {
    const steps = Math.ceil(Math.hypot(dx, dy) / MOVE_STEP_PT);
    for (let step = 0; step < steps; step++) {
      finger.x += dx / steps;
      finger.y += dy / steps;
      await this.send('touchMove', [...this.touching]);
    }
  }

  /** Lifts these fingers, or all. */
  async up(...fingers: Finger[]) {
    const lifted = fingers.length > 0 ? fingers : [...this.touching];
    for (const finger of lifted) this.touching.delete(finger);
    await this.send('touchEnd', lifted);
  }

  /** As when the system takes the touches for a gesture of its own. */
  async cancel() {
    this.touching.clear();
    await this.send('touchCancel', []);
  }

  /** One place after another. Each lift is sent at once, so a busy machine makes no long-press. */
  async tap(...places: Place[]) {
    for (const place of places) {
      const point = { ...(await this.find(place)), id: this.nextId++ };
      await Promise.all(this.sendTap(point));
    }
  }

  async doubleTap(place: Place) {
    const point = { ...(await this.find(place)), id: this.nextId++ };
    await Promise.all([...this.sendTap(point), ...this.sendTap(point)]);
  }

  async swipe(place: Place, dx: number) {
    const [finger] = await this.down(place);
    await this.move(finger, dx);
    await this.up(finger);
  }

  private sendTap(finger: Finger) {
    return [
      this.send('touchStart', [...this.touching, finger]),
      this.send('touchEnd', [finger])
    ];
  }

  private send(type, touchPoints: Finger[]) {
    return this.device.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
