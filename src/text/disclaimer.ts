export const ESTIMATE_DISCLAIMER = 'An illustrative estimate, not advice.';
