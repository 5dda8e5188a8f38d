export const SAMPLE_ACCOUNTS = { GOOGLE: 'alex@gmail.example', MICROSOFT: 'alex@outlook.example' };

/** Stands for a consent that the sample account has already given. */
export const SAMPLE_CODE = 'sample-consent';
