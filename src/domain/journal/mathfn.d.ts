declare module 'mathfn' {
  /** The inverse of the regularized incomplete beta function: the `x` with I_x(a, b) = `probability`. */
  export function invIncBeta(probability: number, a: number, b: number): number;
}
