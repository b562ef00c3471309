export type PitchRoutes = {
  NewPitch: undefined;
  PaidPitch: undefined;
};
