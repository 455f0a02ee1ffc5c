/** Motifs that picture something. */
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

export const sunrise: Motif = ([ground, main, accent]) =>
  repeat(5, (n) => faded(0.2, disc([50, 62], 78 - 11 * n, main))) +
  disc([50, 62], 24, accent) +
  box([0, 62], [100, 38], ground) +
  repeat(6, (n) => {
    const width = 56 - 9 * n;
    return box(
      [50 - width / 2, 65 + 5.5 * n],
      [width, 2.4],
      n < 2 ? accent : main,
      1.2
    );
  });

export const peaks: Motif = ([ground, main, accent], random) =>
  disc([68, 32], 14, accent) +
  repeat(5, (n) => {
    const ridge = trace(5 + n, (x) => [100 * x, 36 + 12 * n + 20 * random()]);
    const outline: Point[] = [...ridge, [100, 100], [0, 100]];
    return (
      polygon(outline, ground) + faded(1 - 0.21 * n, polygon(outline, main))
    );
  });

export const fronds: Motif = ([, main, accent]) =>
  disc([66, 40], 25, accent) +
  repeat(5, (n) => {
    const stem = (s: number): Point =>
      around(
        [-4, 104],
        (92 - 9 * (n % 2)) * s,
        -0.27 + 0.055 * n + 0.05 * s * s
      );
    return (
      repeat(26, (leaf) => {
        const s = 0.3 + Math.floor(leaf / 2) * 0.056;
        const turns = -0.27 + 0.055 * n + 0.12 * s + (leaf % 2 ? 0.11 : -0.11);
        return polygon(
          [stem(s), around(stem(s), 19 - 9 * s, turns), stem(s + 0.055)],
          main
        );
      }) + line(trace(12, stem), main, 1)
    );
  });

export const skyline: Motif = ([ground, main, accent], random) =>
  disc([36, 40], 27, main) +
  repeat(7, (n) => {
    const [left, top] = [14.5 * n, 36 + 34 * random()];
    const windows = repeat(30, (w) =>
      random() < 0.4
        ? box(
            [left + 2 + 3.6 * (w % 3), top + 3 + 6 * Math.floor(w / 3)],
            [2, 3],
            accent
          )
        : ''
    );
    return (
      box([left, top], [13.5, 70], ground) +
      faded(0.16, box([left, top], [13.5, 70], main)) +
      windows
    );
  });

export const moon: Motif = ([ground, main, accent], random) =>
  disc([48, 42], 29, main) +
  disc([60, 34], 26, ground) +
  grid(6, (x, y) =>
    disc([17 * (x + random()), 14 * (y + random())], 0.2 + 0.5 * random(), main)
  ) +
  repeat(3, (n) =>
    repeat(7, (puff) =>
      faded(
        0.3,
        disc([17 * puff + 8 * (n % 2), 84 + 10 * n + 5 * random()], 13, accent)
      )
    )
  );

export const bolt: Motif = ([, main, accent]) => {
  const outline: Point[] = [
    [60, 6],
    [24, 56],
    [46, 56],
    [38, 94],
    [76, 42],
    [53, 42]
  ];
  const shifted = (by: number): Point[] => outline.map(([x, y]) => [x + by, y]);
  return (
    repeat(6, (n) =>
      faded(
        0.9 - 0.28 * (n >> 1),
        polygon(shifted((n % 2 ? 17 : -17) * ((n >> 1) + 1)), main)
      )
    ) + polygon(outline, accent)
  );
};

/** A creature from an old arcade game, different for each seed. */
export const sprite: Motif = ([, main, accent], random) => {
  const half = Array.from({ length: 45 }, () => random() < 0.55);
  return grid(9, (x, y) => {
    const column = Math.abs(x - 4);
    const isEye = y === 3 && column === 2;
    const isBody = (y >= 2 && y <= 5 && column < 4) || half[y * 5 + column];
    const cell = (fill: string): string =>
      box([14 + 8 * x, 14 + 8 * y], [7.3, 7.3], fill);
    if (isEye) return cell(accent);
    return isBody ? cell(main) : faded(0.1, cell(main));
  });
};
