export const ROUNDS = ['pre_seed', 'seed', 'series_a', 'series_b', 'series_c_plus'] as const;
