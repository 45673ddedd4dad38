import { sumBy } from '../../../domain/collections.js';

/** Sums `weights[name] × evidence[name]`. Each piece of evidence is a boolean or from 0 to 1. */
export function computeWeightedScore(weights, evidence) {
  return sumBy(
    Object.entries(weights),
    ([name, weight]) => weight * Number(evidence[name]),
  );
}
