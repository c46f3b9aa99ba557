import type { ConstantName, Expression } from './expression';

/** The leaf expressions that have no parameter. */
export const SYMBOLS = {
  zero: { kind: 'number', digits: '0' },
  one: { kind: 'number', digits: '1' },
  pi: { kind: 'constant', name: 'pi' },
  infinity: { kind: 'constant', name: 'infinity' },
  reals: { kind: 'constant', name: 'reals' },
  a: { kind: 'variable', name: 'a' },
  b: { kind: 'variable', name: 'b' },
  c: { kind: 'variable', name: 'c' },
  d: { kind: 'variable', name: 'd' },
  h: { kind: 'variable', name: 'h' },
  k: { kind: 'variable', name: 'k' },
  n: { kind: 'variable', name: 'n' },
  x: { kind: 'variable', name: 'x' },
  y: { kind: 'variable', name: 'y' },
  period: { kind: 'variable', name: 'T' },
  theta: { kind: 'variable', name: 'θ' },
  phi: { kind: 'variable', name: 'φ' },
  alpha: { kind: 'variable', name: 'α' },
} as const satisfies Record<string, Expression>;

export const CONSTANT_GLYPHS: Record<ConstantName, string> = {
  pi: 'π',
  infinity: '∞',
  reals: 'ℝ',
};
