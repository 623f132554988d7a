export const PLAN_LIMITS = { titleLength: 80, dayCount: 30 };
