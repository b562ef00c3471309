export type PitchRoutes = {
  PaidPitch: undefined;
};
