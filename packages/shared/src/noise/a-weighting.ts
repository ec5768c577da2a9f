// The poles of the A curve in IEC 61672-1, in Hz. The lowest and the highest are double.
const LOW_HZ = 20.598997;
const MIDDLE_HZ = 107.65265;
const UPPER_HZ = 737.86223;
const TOP_HZ = 12194.217;

/** The power gain of 1 − root·z⁻¹. */
function powerOf(root: number, hertz: number, sampleRate: number): number {
  return 1 + root * root - 2 * root * Math.cos((2 * Math.PI * hertz) / sampleRate);
}

function design(sampleRate: number) {
  const bilinear = (hertz: number): number => {
    const warped = Math.tan((Math.PI * hertz) / sampleRate);
    return (1 - warped) / (1 + warped);
  };
  const [low, middle, upper] = [LOW_HZ, MIDDLE_HZ, UPPER_HZ].map(bilinear);
  // The bilinear transform would cut too much from 8 kHz up. So the top poles are placed by their decay, and one
  // zero is solved to meet the true curve at a high frequency.
  const top = Math.exp((-2 * Math.PI * TOP_HZ) / sampleRate);
  const meetHz = Math.min(10_000, sampleRate / 3);
  const wanted = (powerOf(top, meetHz, sampleRate) / powerOf(top, 0, sampleRate) / (1 + (meetHz / TOP_HZ) ** 2)) ** 2;
  const spread = Math.sqrt(1 - (1 - wanted) / Math.sin((Math.PI * meetHz) / sampleRate) ** 2);
  const zero = (spread - 1) / (spread + 1);

  const at1kHz = (roots: number[]): number => roots.reduce((all, root) => all * powerOf(root, 1000, sampleRate), 1);
  const gain = at1kHz([low, low, middle, upper, top, top]) / at1kHz([1, 1, 1, 1, zero]);
  return { low, middle, upper, top, zero, gain };
}

/** Weights sound as the ear does: 0 dB at 1 kHz. It keeps only the filter's seven numbers between blocks. */
export class AWeighting {
  private readonly roots: ReturnType<typeof design>;
  private memory = [0, 0, 0, 0, 0, 0, 0];

  constructor(readonly sampleRate: number) {
    this.roots = design(sampleRate);
  }

  /** The weighted samples' sum of squares, and the largest square before weighting. */
  weigh(samples: Float32Array, from: number, to: number): { energy: number; peak: number } {
    // Phones interpret this loop, so it works on local variables only.
    const { low, middle, upper, top, zero, gain } = this.roots;
    let [x, a, b, c, d, e, f] = this.memory;
    let energy = 0;
    let peak = 0;
    for (let index = from; index < to; index++) {
      const nextX = samples[index];
      if (nextX * nextX > peak) peak = nextX * nextX;
      const nextA = nextX - x + low * a;
      const nextB = nextA - a + low * b;
      const nextC = nextB - b + middle * c;
      const nextD = nextC - c + upper * d;
      e = nextD - zero * d + top * e;
      f = e + top * f;
      energy += f * f;
      x = nextX;
      a = nextA;
      b = nextB;
      c = nextC;
      d = nextD;
    }
    // One sample that is not a number would otherwise stay in the filter for good.
    this.memory = Number.isFinite(f) ? [x, a, b, c, d, e, f] : this.memory.fill(0);
    return { energy: energy * gain, peak };
  }
}
