export const SPRING = { duration: 300, dampingRatio: 0.9 };

/** The same curve for a browser's own animations. */
export const BROWSER_SPRING = { duration: 300, easing: 'cubic-bezier(0.2, 0.9, 0.3, 1)' };

export const REDUCED_MOTION = '(prefers-reduced-motion: reduce)';
