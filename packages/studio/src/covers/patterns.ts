/** Abstract motifs. They suit any pack, so a folder with no cover gets one of these. */
import {
  around,
  box,
  disc,
  faded,
  grid,
  line,
  type Motif,
  type Point,
  polygon,
  repeat,
  trace
} from './shapes';

export const rings: Motif = ([ground, main, accent], random) => {
  const centre: Point = [30 + 40 * random(), 35 + 35 * random()];
  return repeat(22, (n) =>
    disc(centre, 110 - 5 * n, n % 2 ? ground : n > 17 ? accent : main)
  );
};

export const rays: Motif = ([ground, main, accent], random) => {
  const centre: Point = [35 + 30 * random(), 30 + 30 * random()];
  const ray = (n: number): Point[] => [
    centre,
    around(centre, 130, n / 18),
    around(centre, 130, (n + 0.45) / 18)
  ];
  return (
    repeat(18, (n) => polygon(ray(n), main)) +
    disc(centre, 13, ground) +
    disc(centre, 9, accent)
  );
};

export const waves: Motif = ([, main, accent], random) => {
  const cycles = 2 + 2 * random();
  return repeat(13, (n) => {
    const height = (x: number): number =>
      13 *
      Math.sin(Math.PI * x) ** 2 *
      Math.sin(2 * Math.PI * cycles * x * (0.5 + x));
    return line(
      trace(120, (x) => [104 * x - 2, 8.3 * n + height(x)]),
      n === 6 ? accent : main,
      3.2
    );
  });
};

export const halftone: Motif = ([, main, accent], random) => {
  const [litX, litY] = [3 + 4 * random(), 3 + 4 * random()];
  return grid(11, (x, y) => {
    const away = Math.hypot(x - litX, y - litY);
    return disc(
      [4.5 + 9.1 * x, 4.5 + 9.1 * y],
      Math.max(0.6, 4.6 - 0.6 * away),
      away < 1.6 ? accent : main
    );
  });
};

export const meters: Motif = ([, main, accent], random) =>
  repeat(8, (x) => {
    const lit = 4 + 6 * Math.sin((Math.PI * (x + 0.5)) / 8) + 5 * random();
    return repeat(15, (y) =>
      faded(
        y < lit ? 1 : 0.12,
        box(
          [5 + 11.5 * x, 91 - 6.2 * y],
          [9.5, 4.4],
          y > lit - 2 && y < lit ? accent : main,
          1
        )
      )
    );
  });

export const shards: Motif = ([ground, main, accent], random) =>
  [main, ground, accent]
    .map((fill, n) => {
      const spikes = trace(26, (s) => {
        const reach = Math.round(26 * s) % 2 ? 46 + 34 * random() : 24;
        return around([50, 52], reach * (1 - 0.32 * n), s + 0.013 * n);
      });
      return polygon(spikes, fill);
    })
    .join('');

export const tunnel: Motif = ([, main, accent], random) => {
  const twist = 0.008 + 0.008 * random();
  return repeat(16, (n) => {
    const corners = trace(5, (s) =>
      around([50, 50], 92 * 0.83 ** n, 1.25 * s + twist * n + 0.125)
    );
    return line(corners, n % 5 === 4 ? accent : main, 5 * 0.85 ** n);
  });
};

export const bubbles: Motif = ([, main, accent], random) =>
  repeat(18, (n) => {
    const centre = around([50, 50], 12 * Math.sqrt(n), 0.382 * n);
    return faded(
      0.72,
      disc(centre, 22 - n * (0.7 + 0.4 * random()), n % 3 ? main : accent)
    );
  });

export const slices: Motif = ([ground, main, accent], random) =>
  repeat(14, (n) => {
    const [top, shift] = [7.2 * n, 26 * (random() - 0.5)];
    const half = Math.max(2, 46 - Math.abs(top - 46));
    return (
      box([46 + shift - half, top], [2 * half, 6], accent) +
      box([52 + shift - half, top], [2 * half, 6], main) +
      box([100 * random(), top + 2], [14, 2], ground)
    );
  });
