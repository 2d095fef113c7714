export const FLOATING_SHADOW = { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.18)' } as const;

/** Reanimated skips its animations when the system asks for reduced motion. */
export const MOTION_DURATION_MS = 220;
