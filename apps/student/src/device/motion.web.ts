const stillness = matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion = () => stillness.matches;
